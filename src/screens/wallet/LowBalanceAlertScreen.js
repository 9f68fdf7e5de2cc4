import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { useSession } from '../../hooks/useSession';
import { useUpdateLowBalanceAlert } from '../../hooks/useWallet';
import { formatAmountInput, formatMoney, formatRoundMoney } from '../../utils/money';
import { lowBalanceAlertSchema } from '../../utils/walletSchemas';
import { describeAlertChannels } from '../../utils/walletSummaries';
import { FormAmountField } from './FormAmountField';
import { FormSwitchRow } from './FormSwitchRow';
import { WalletLoader } from './WalletLoader';
import { WalletSettingsForm } from './WalletSettingsForm';

function describeSettings(settings) {
  if (!settings) {
    return 'Enter an amount, or 0 to turn the alert off.';
  }
  if (settings.threshold === 0) {
    return 'The alert is off. Enter an amount to be told when your balance is low.';
  }
  const channels = describeAlertChannels(settings);
  const delivery = channels ? `by ${channels}` : 'in the app only';
  return `When your balance falls below ${formatRoundMoney(settings.threshold)}, we will tell you ${delivery}, and remind you at most once a day.`;
}

function buildBody({ threshold, ...channels }) {
  return { lowThresholdCents: threshold, ...channels };
}

function LowBalanceAlertForm({ wallet, screenProps }) {
  const { canMoveMoney } = useSession();
  const mutation = useUpdateLowBalanceAlert();
  const form = useForm({
    resolver: zodResolver(lowBalanceAlertSchema),
    mode: 'onTouched',
    values: {
      threshold: formatAmountInput(wallet.lowThresholdCents),
      lowAlertPush: wallet.lowAlertPush,
      lowAlertEmail: wallet.lowAlertEmail,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const settings = lowBalanceAlertSchema.safeParse(useWatch({ control })).data;

  return (
    <WalletSettingsForm
      form={form}
      mutation={mutation}
      buildBody={buildBody}
      savedMessage="Low-balance alert saved"
      screenProps={screenProps}
    >
      <FormAmountField
        isLarge
        control={control}
        name="threshold"
        label="Alert me below"
        hint={`Your balance is ${formatMoney(wallet.balanceCents)}`}
        editable={canMoveMoney}
        selectTextOnFocus
      />
      <SectionHeader variant="label" title="Tell me by" />
      <ListCard>
        <FormSwitchRow
          control={control}
          name="lowAlertPush"
          icon="notifications-outline"
          title="Push notification"
          disabled={!canMoveMoney}
        />
        <FormSwitchRow
          control={control}
          name="lowAlertEmail"
          icon="mail-outline"
          title="Email"
          disabled={!canMoveMoney}
        />
      </ListCard>
      <Notice message={describeSettings(settings)} />
    </WalletSettingsForm>
  );
}

export function LowBalanceAlertScreen() {
  return (
    <WalletLoader title="Low-balance alert">
      {(loaded) => <LowBalanceAlertForm {...loaded} />}
    </WalletLoader>
  );
}
