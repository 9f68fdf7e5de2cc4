import { StyleSheet } from 'react-native';

import { BankChangeNotice } from '../../components/BankChangeNotice';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../hooks/useSession';
import { playSelectionHaptic } from '../../utils/haptics';

const LABEL = 'I phoned the supplier and these details are right';

/** The changed-details warning with the checkbox that the confirming user must tick. */
export function BankChangeAcknowledgement({ isChecked, onChange, ...noticeProps }) {
  const { canMoveMoney } = useSession();

  function handlePress() {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <BankChangeNotice {...noticeProps}>
      {canMoveMoney && (
        <ListRow
          role="checkbox"
          aria-checked={isChecked}
          label={LABEL}
          title={LABEL}
          titleVariant="calloutStrong"
          leading={<Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} />}
          onPress={handlePress}
          style={styles.checkbox}
        />
      )}
    </BankChangeNotice>
  );
}

const styles = StyleSheet.create({
  checkbox: { paddingBottom: 0, gap: 10 },
});
