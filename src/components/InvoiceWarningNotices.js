import { Notice } from './Notice';

const WARNING_TEXTS = {
  credit: {
    title: 'This looks like a credit.',
    message: 'The supplier may owe you money, so there may be nothing to pay.',
  },
  foreign_currency: {
    title: 'This invoice may not be in Australian dollars.',
    message: 'Billwren pays in A$ only and does not convert. Ask the supplier for the A$ amount.',
  },
  already_paid: {
    title: 'This invoice says it has been paid.',
    message: "Check your records so you don't pay it twice.",
  },
  direct_debit: {
    title: 'This invoice says it will be direct debited.',
    message: 'If you pay it here too, the supplier may be paid twice.',
  },
  bpay_only: {
    title: 'This invoice shows BPAY but no bank details.',
    message: "Billwren can't pay by BPAY. Ask the supplier for a BSB and account number.",
  },
};

export function InvoiceWarningNotices({ warnings = [] }) {
  return warnings
    .filter((warning) => warning in WARNING_TEXTS)
    .map((warning) => <Notice key={warning} tone="warning" {...WARNING_TEXTS[warning]} />);
}
