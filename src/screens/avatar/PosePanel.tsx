import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import type { PanelProps } from './editorTabs';
import OptionGrid from './OptionGrid';
import OptionTile from './OptionTile';

export default function PosePanel({
  catalog,
  appearance,
  onChange,
}: PanelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <OptionGrid hint={t('avatar.poseHint')}>
      {[...catalog.stances, ...catalog.motions].map(({ code, name }) => (
        <OptionTile
          key={code}
          label={name[language]}
          caption={name[language]}
          imagePath={`options/pose/${code}`}
          frame={appearance.body.frame}
          isSelected={code === appearance.card_pose}
          onPress={() => onChange({ ...appearance, card_pose: code })}
        />
      ))}
    </OptionGrid>
  );
}
