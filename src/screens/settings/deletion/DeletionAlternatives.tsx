import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../api/preferences';
import ListGroup from '../../../components/ListGroup';
import ExportRow from '../ExportRow';
import PreferenceSwitch from '../preferences/PreferenceSwitch';

export default function DeletionAlternatives(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences().data;
  return (
    <ListGroup title={t('settings.deletion.alternatives')}>
      {preferences && (
        <PreferenceSwitch
          name="is_paused"
          icon={CirclePause}
          value={preferences.is_paused}
        />
      )}
      <ExportRow />
    </ListGroup>
  );
}
