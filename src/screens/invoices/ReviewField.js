import { useState } from 'react';
import { useController } from 'react-hook-form';

import { AmountField } from '../../components/AmountField';
import { TextField } from '../../components/TextField';
import { useIsFieldEdited } from '../../hooks/useInvoiceDraft';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatAbn, formatBsb } from '../../utils/identifiers';
import {
  INVOICE_FIELDS,
  INVOICE_FIELD_NAMES,
  isFieldReviewed,
  normaliseFieldText,
} from '../../utils/invoiceReview';
import { ConfidenceMarker } from './ConfidenceMarker';

// No identifier has a `maxLength`: it would shorten a pasted value into a different, valid one.
const INPUTS = {
  supplierName: { autoCapitalize: 'words', example: 'Business name' },
  supplierAbn: { inputMode: 'numeric', formatText: formatAbn, example: 'Optional' },
  invoiceNumber: { autoCapitalize: 'characters', example: 'As printed' },
  bsb: { inputMode: 'numeric', formatText: formatBsb, example: '6 digits' },
  accountNumber: { inputMode: 'numeric', example: '6 to 9 digits' },
  amountCents: { Input: AmountField, example: 'Still due, in A$' },
  gstCents: { Input: AmountField, example: 'Optional' },
  dueDate: { keyboardType: 'numbers-and-punctuation', example: 'DD/MM/YYYY (optional)' },
};

// The most characters that a full-width input shows. A longer value is repeated under it.
const VISIBLE_CHARACTER_COUNT = { narrow: 27, regular: 33 };

function getPlaceholder({ isReading, isNotFound, example }) {
  if (isReading) {
    return 'Reading…';
  }
  return isNotFound ? 'Not found' : example;
}

export function ReviewField({ name, review, onSelect }) {
  const { form, draft, invoice, readings, saveEdit } = review;
  const { Input = TextField, formatText, example, ...inputProps } = INPUTS[name];
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const isEdited = useIsFieldEdited(draft.id, name);
  const [isFirstEntry, setIsFirstEntry] = useState(false);
  const visibleCharacterCount = VISIBLE_CHARACTER_COUNT[useIsNarrowScreen() ? 'narrow' : 'regular'];

  const isBlank = value === '';
  const isReading = review.isReading && !isEdited;
  const isFlagged = readings[name].isFlagged && !isEdited;
  const isNotFound = invoice?.status === 'needs_review' && isBlank && !isEdited && Boolean(error);
  // A value that is still being typed for the first time is incomplete rather than wrong.
  const isErrorVisible = isFirstEntry ? error?.type === 'too_big' : isEdited || !isBlank;
  const nextName = INVOICE_FIELD_NAMES[INVOICE_FIELD_NAMES.indexOf(name) + 1];

  function handleChangeText(typedText) {
    const text = formatText ? formatText(typedText) : typedText;
    saveEdit(name, text);
    onChange(text);
  }

  function handleFocus() {
    setIsFirstEntry(isBlank);
    onSelect(name);
  }

  function handleBlur() {
    setIsFirstEntry(false);
    form.setValue(name, normaliseFieldText(name, form.getValues(name)));
    onBlur();
  }

  const marker = !isBlank && !error && (
    <ConfidenceMarker
      name={name}
      text={value}
      isFlagged={isFlagged}
      isEdited={isEdited}
      isReviewed={isFieldReviewed(invoice, name)}
    />
  );

  return (
    <Input
      ref={ref}
      label={INVOICE_FIELDS[name].label}
      value={value}
      error={isErrorVisible ? error?.message : undefined}
      isFlagged={(isFlagged && !isReading) || isNotFound}
      placeholder={getPlaceholder({ isReading, isNotFound, example })}
      prefix={Input === AmountField && !isBlank ? 'A$' : undefined}
      hint={value.length > visibleCharacterCount ? value : undefined}
      trailing={marker}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}
