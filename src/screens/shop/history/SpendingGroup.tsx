import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetSpendingLimit, useSpending } from '../../../api/purchases';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import QueryContent from '../../../components/QueryContent';
import RadioList from '../../../components/RadioList';
import Skeleton from '../../../components/Skeleton';
import { i18n } from '../../../i18n';
import { translateError } from '../../../i18n/translateError';
import { radii } from '../../../theme';
import { formatYen } from '../formatYen';

type Limit = number | 'none';

const LIMITS: Limit[] = ['none', 0, 1000, 3000, 5000, 10_000, 30_000];

function formatLimit(limit: Limit): string {
  if (limit === 'none') {
    return i18n.t('shop.history.noLimit');
  }
  return limit === 0 ? i18n.t('shop.history.noPurchases') : formatYen(limit);
}

export default function SpendingGroup(): ReactElement {
  const { t } = useTranslation();
  const [isSheetMounted, setIsSheetMounted] = useState(false);
  return (
    <QueryContent
      query={useSpending()}
      skeleton={<Skeleton height={112} radius={radii.card} />}
    >
      {({ spent_yen, limit_yen }) => (
        <>
          <ListGroup>
            <ListRow
              icon={CalendarDays}
              label={t('shop.history.spent')}
              value={formatYen(spent_yen)}
            />
            <ListRow
              icon={Gauge}
              label={t('shop.history.limit')}
              value={formatLimit(limit_yen ?? 'none')}
              onPress={() => setIsSheetMounted(true)}
            />
          </ListGroup>
          {isSheetMounted && (
            <LimitSheet
              initialLimit={limit_yen ?? 'none'}
              onHidden={() => setIsSheetMounted(false)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

function LimitSheet({
  initialLimit,
  onHidden,
}: {
  initialLimit: Limit;
  onHidden: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const update = useSetSpendingLimit();
  const [isOpen, setIsOpen] = useState(true);
  const [limit, setLimit] = useState(initialLimit);
  return (
    <BottomSheet
      isVisible={isOpen && !update.isSuccess}
      title={t('shop.history.limit')}
      onClose={() => setIsOpen(false)}
      onHidden={onHidden}
      footer={
        <>
          <FieldError
            message={update.error && translateError(update.error, 'shop')}
          />
          <Button
            label={t('common.save')}
            isPending={update.isPending}
            onPress={() => update.mutate(limit === 'none' ? null : limit)}
          />
        </>
      }
    >
      <AppText variant="secondary" color="textSecondary">
        {t('shop.history.limitHint')}
      </AppText>
      <RadioList
        accessibilityLabel={t('shop.history.limit')}
        options={LIMITS.map(value => ({ value, label: formatLimit(value) }))}
        value={limit}
        onChange={setLimit}
      />
    </BottomSheet>
  );
}
