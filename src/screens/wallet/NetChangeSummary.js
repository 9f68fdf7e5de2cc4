import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { Sheet } from '../../components/Sheet';
import { formatSignedMoney } from '../../utils/money';
import { PeriodBreakdown } from './PeriodBreakdown';

// An upper estimate of a digit's width, which decides when the two amounts stack.
const CHARACTER_WIDTH = 9.5;

export function NetChangeSummary({ wallet }) {
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const periods = [
    { title: 'This week', changeCents: wallet.weekChangeCents, ...wallet.week },
    { title: 'This month', changeCents: wallet.monthChangeCents, ...wallet.month },
  ];
  const amountLengths = periods.map(({ changeCents }) => formatSignedMoney(changeCents).length);

  function handleSelect(index) {
    setSelectedIndex(index);
    setIsSheetVisible(true);
  }

  function handleSeeActivity() {
    setIsSheetVisible(false);
    navigation.navigate('Activity');
  }

  return (
    <>
      <AdaptiveRow gap={0} minItemWidth={Math.max(...amountLengths) * CHARACTER_WIDTH + 8}>
        {periods.map(({ title, changeCents }, index) => (
          <PressableSurface
            key={title}
            aria-label={`${title}, ${formatSignedMoney(changeCents)}`}
            accessibilityHint="Shows money in and money out"
            onPress={() => handleSelect(index)}
            style={styles.period}
          >
            <View style={styles.titleRow}>
              <AppText variant="caption" color="textSecondary">
                {title}
              </AppText>
              <Icon name="chevron-forward" size={12} color="textSecondary" />
            </View>
            <AppText variant="value" color={changeCents > 0 ? 'success' : 'text'}>
              {formatSignedMoney(changeCents)}
            </AppText>
          </PressableSurface>
        ))}
      </AdaptiveRow>
      <Sheet
        isVisible={isSheetVisible}
        title={periods[selectedIndex].title}
        onClose={() => setIsSheetVisible(false)}
      >
        <PeriodBreakdown period={periods[selectedIndex]} />
        <Button variant="secondary" label="See all activity" onPress={handleSeeActivity} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  period: { paddingVertical: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
