import Briefcase from 'lucide-react-native/icons/briefcase';
import Cigarette from 'lucide-react-native/icons/cigarette';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Ruler from 'lucide-react-native/icons/ruler';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileDetail } from '../api/profile';
import AppText from './AppText';
import ListGroup from './ListGroup';
import ListRow from './ListRow';

/** Lists the detail fields that have a value. */
export default function ProfileDetailList({
  detail,
}: {
  detail: ProfileDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { height, job, education, drinking, smoking } = detail;
  const rows = [
    {
      field: 'height',
      icon: Ruler,
      value: height && t('profile.heightValue', { height }),
    },
    { field: 'job', icon: Briefcase, value: job },
    { field: 'education', icon: GraduationCap, value: education },
    {
      field: 'drinking',
      icon: Wine,
      value: drinking && t(`profile.drinking.${drinking}`),
    },
    {
      field: 'smoking',
      icon: Cigarette,
      value: smoking && t(`profile.smoking.${smoking}`),
    },
  ] as const;
  const filledRows = rows.filter(({ value }) => value);

  if (filledRows.length === 0) {
    return <AppText color="textSecondary">{t('profile.noDetails')}</AppText>;
  }
  return (
    <ListGroup>
      {filledRows.map(({ field, icon, value }) => (
        <ListRow
          key={field}
          icon={icon}
          label={t(`profile.fields.${field}`)}
          value={String(value)}
        />
      ))}
    </ListGroup>
  );
}
