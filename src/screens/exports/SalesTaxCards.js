// A period's sales and tax by rate, as invoiced and as received.
import {Fragment} from 'react';
import {
  Card,
  Divider,
  ErrorState,
  LoadingState,
  Row,
  Stack,
  Text,
  TitledCard,
  ValueLine,
} from '~components/kit';
import {BASIS_NAMES, totalOfParts} from '~domain/exports/salesTax';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {useSalesTax} from './useSalesTax';

const WORDS = {
  invoiced: {
    about: 'By issue date, without void invoices, and less returned deposits.',
    none: 'No invoices in this period.',
    total: 'Total invoiced',
  },
  received: {
    about: 'By payment date, less refunds.',
    none: 'No payments in this period.',
    total: 'Total received',
  },
};

const BasisCard = ({basis, figures, grow}) => {
  const money = useMoney();
  const {about, none, total} = WORDS[basis];
  return (
    <TitledCard grow={grow} title={`Tax ${BASIS_NAMES[basis].toLowerCase()}`}>
      <Text variant="small" color="muted">
        {figures.rates.length ? about : none}
      </Text>
      {figures.rates.map(
        ({taxRatePct, taxable, tax}) =>
          Number(taxRatePct) > 0 && (
            <Fragment key={taxRatePct}>
              <ValueLine
                label={`Taxable at ${taxRatePct}%`}
                value={money(taxable)}
              />
              <ValueLine label={`Tax at ${taxRatePct}%`} value={money(tax)} />
            </Fragment>
          ),
      )}
      {figures.rates.length > 0 && (
        <>
          <ValueLine label="Untaxed" value={money(figures.untaxed)} />
          <ValueLine label={total} value={money(totalOfParts(figures))} />
          <Divider />
          <ValueLine strong label="Tax" value={money(figures.tax)} />
        </>
      )}
    </TitledCard>
  );
};

export const SalesTaxCards = ({period}) => {
  const {summary, error, refresh} = useSalesTax(period);
  const abreast = useLayout().columns > 1;
  if (!summary) {
    return (
      <Card>
        {error ? (
          <ErrorState
            title="Sales tax could not be loaded"
            error={error}
            onRetry={refresh}
          />
        ) : (
          <LoadingState message="Adding up…" />
        )}
      </Card>
    );
  }
  const Frame = abreast ? Row : Stack;
  return (
    <Frame gap={12} align="stretch">
      {Object.keys(BASIS_NAMES).map(basis => (
        <BasisCard
          key={basis}
          basis={basis}
          figures={summary[basis]}
          grow={abreast}
        />
      ))}
    </Frame>
  );
};
