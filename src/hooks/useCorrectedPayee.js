import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { accountNumberSchema, bsbSchema } from '../utils/bankDetails';
import { formatBsb } from '../utils/identifiers';

const payeeSchema = z.object({ bsb: bsbSchema, accountNumber: accountNumberSchema });

/** The bank details form of a retry. `details` holds the digits, and is undefined while invalid. */
export function useCorrectedPayee(payment) {
  const { control } = useForm({
    resolver: zodResolver(payeeSchema),
    mode: 'onTouched',
    defaultValues: { bsb: formatBsb(payment.bsb), accountNumber: payment.accountNumber },
  });
  const [acknowledgedAccount, setAcknowledgedAccount] = useState(null);
  const details = payeeSchema.safeParse(useWatch({ control })).data;
  const account = details && formatAccountKey(details);

  return {
    control,
    details,
    isChanged: Boolean(details) && account !== formatAccountKey(payment),
    // An acknowledgement applies to one account, so a further edit withdraws it.
    isAcknowledged: account === acknowledgedAccount,
    acknowledge: (isChecked) => setAcknowledgedAccount(isChecked ? account : null),
  };
}

function formatAccountKey({ bsb, accountNumber }) {
  return `${bsb}/${accountNumber}`;
}
