import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { getCardStyle, layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

function ActionTile({ icon, label, isPrimary, onPress }) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      onPress={onPress}
      style={[styles.tile, isPrimary && styles.primaryTile]}
      pressedStyle={isPrimary ? styles.pressedPrimaryTile : styles.pressedTile}
    >
      <Icon name={icon} size={22} color={isPrimary ? 'onButton' : 'primary'} />
      <AppText variant="captionStrong" color={isPrimary ? 'onButton' : 'text'} align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}

export function WalletActions() {
  const navigation = useNavigation();
  return (
    <AdaptiveRow gap={8} minItemWidth={86}>
      <ActionTile
        isPrimary
        icon="scan-outline"
        label="Pay invoice"
        onPress={() => navigation.navigate('InvoiceCapture')}
      />
      <ActionTile
        icon="add-circle-outline"
        label="Add funds"
        onPress={() => navigation.navigate('AddFunds')}
      />
      <ActionTile
        icon="calendar-outline"
        label="Instalments"
        onPress={() => navigation.navigate('Instalments')}
      />
    </AdaptiveRow>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    tile: {
      ...getCardStyle(palette),
      borderRadius: layoutTokens.radius.button,
      paddingVertical: 10,
      alignItems: 'center',
      gap: 2,
    },
    pressedTile: { backgroundColor: palette.muted },
    primaryTile: { backgroundColor: palette.button, borderColor: palette.button },
    pressedPrimaryTile: { backgroundColor: palette.buttonPressed },
  });
