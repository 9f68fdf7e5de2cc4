import { useState } from 'react';

import { Button } from '../../components/Button';
import { DateRow } from '../../components/DateRow';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStatementExport } from '../../hooks/useStatementExport';
import { formatCalendarDate } from '../../utils/calendarDate';
import { listStatementPeriods } from '../../utils/statementPeriods';
import { WalletLoader } from './WalletLoader';

const CUSTOM_LABEL = 'Choose dates';

function describePeriod({ from, to }) {
  return `${formatCalendarDate(from, 'medium')} to ${formatCalendarDate(to, 'medium')}`;
}

function StatementExportForm({ wallet: { currentDate }, screenProps }) {
  const isOnline = useIsOnline();
  const statementExport = useStatementExport();
  const periods = listStatementPeriods(currentDate);
  const [period, setPeriod] = useState(periods[0]);
  const isCustom = period.label === CUSTOM_LABEL;

  function changePeriod(changes) {
    statementExport.reset();
    setPeriod({ ...period, ...changes });
  }

  const footer = (
    <>
      {statementExport.error && <Notice tone="danger" message={statementExport.error.message} />}
      {statementExport.data?.isEmpty && (
        <Notice
          tone="warning"
          title="Nothing to export."
          message="No money moved in this period. Choose another."
        />
      )}
      <Button
        label="Export CSV"
        icon="share-outline"
        disabled={!isOnline}
        isLoading={statementExport.isPending}
        onPress={() => statementExport.mutate(period)}
      />
    </>
  );

  return (
    <Screen
      {...screenProps}
      footer={footer}
      footerNote={!isOnline && 'Go online to export a statement.'}
    >
      <SectionHeader variant="label" title="Period" />
      <ListCard role="radiogroup" aria-label="Period">
        {periods.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            subtitle={describePeriod(option)}
            isSelected={option.label === period.label}
            onPress={() => changePeriod(option)}
          />
        ))}
        <RadioRow
          title={CUSTOM_LABEL}
          isSelected={isCustom}
          onPress={() => changePeriod({ label: CUSTOM_LABEL })}
        />
      </ListCard>
      {isCustom && (
        <>
          <DateRow
            label="From"
            value={period.from}
            maximumDate={period.to}
            onChange={(from) => changePeriod({ from })}
          />
          <DateRow
            label="To"
            value={period.to}
            minimumDate={period.from}
            maximumDate={currentDate}
            onChange={(to) => changePeriod({ to })}
          />
        </>
      )}
      <Notice
        icon="document-text"
        title="Ready for your accounting software."
        message="Each row has the date, amount, payee, description, reference, GST and balance."
      />
    </Screen>
  );
}

export function StatementExportScreen() {
  return (
    <WalletLoader title="Export statement">
      {(loaded) => <StatementExportForm {...loaded} />}
    </WalletLoader>
  );
}
