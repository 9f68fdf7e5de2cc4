import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function ListCard({ children, style, ...props }) {
  return (
    <Card style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingHorizontal: layoutTokens.cardPadding },
});
