import { useState } from 'react';
import { useController } from 'react-hook-form';

import { AmountField } from '../../components/AmountField';
import { TextField } from '../../components/TextField';
import { useIsFieldEdited } from '../../hooks/useInvoiceDraft';
import { formatAbn, formatBsb } from '../../utils/identifiers';
import { INVOICE_FIELDS, INVOICE_FIELD_NAMES, normaliseFieldText } from '../../utils/invoiceReview';
import { ConfidenceMarker } from './ConfidenceMarker';

// No identifier has a `maxLength`: it would shorten a pasted value into a different, valid one.
const INPUTS = {
  supplierName: { autoCapitalize: 'words' },
  supplierAbn: { inputMode: 'numeric', formatText: formatAbn, isOptional: true },
  invoiceNumber: { autoCapitalize: 'characters' },
  bsb: { inputMode: 'numeric', formatText: formatBsb },
  accountNumber: { inputMode: 'numeric' },
  amountCents: { Input: AmountField },
  gstCents: { Input: AmountField, isOptional: true },
  dueDate: { keyboardType: 'numbers-and-punctuation', isOptional: true, example: 'DD/MM/YYYY' },
};

function getPlaceholder({ isReading, isNotFound, isOptional, example }) {
  if (isReading) {
    return 'Reading…';
  }
  if (isNotFound) {
    return 'Not found';
  }
  if (isOptional) {
    return example ? `${example} (optional)` : 'Optional';
  }
  return undefined;
}

export function ReviewField({ name, review, onSelect }) {
  const { form, draft, invoice, readings, saveEdit } = review;
  const { Input = TextField, formatText, isOptional, example, ...inputProps } = INPUTS[name];
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const isEdited = useIsFieldEdited(draft.id, name);
  const [isFirstEntry, setIsFirstEntry] = useState(false);

  const isBlank = value === '';
  const isReading = review.isReading && !isEdited;
  const isFlagged = readings[name].isFlagged && !isEdited;
  const isNotFound = invoice?.status === 'needs_review' && isBlank && !isEdited && !isOptional;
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
    form.setValue(name, normaliseFieldText(name, value));
    onBlur();
  }

  const marker = !isBlank && !error && (
    <ConfidenceMarker
      name={name}
      text={value}
      isFlagged={isFlagged}
      isUserValue={isEdited || invoice?.source === 'manual'}
    />
  );

  return (
    <Input
      ref={ref}
      label={INVOICE_FIELDS[name].label}
      value={value}
      error={isErrorVisible ? error?.message : undefined}
      isFlagged={(isFlagged && !isReading) || isNotFound}
      placeholder={getPlaceholder({ isReading, isNotFound, isOptional, example })}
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
