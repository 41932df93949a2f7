import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaletteName } from '../../../avatar/appearance';
import { getBodyColors } from '../../../avatar/figure';
import { updateBody } from './editAppearance';
import type { PanelProps } from './editorTabs';
import SwatchRow from './SwatchRow';

type Props = PanelProps & { palette: PaletteName };

export default function PaletteRow({
  catalog,
  appearance,
  onChange,
  palette,
}: Props): ReactElement {
  const { t } = useTranslation();
  const field = `${palette}_color` as const;
  // A lip color depends on the skin tone, so each swatch is resolved on this body.
  const swatches = catalog.palettes[palette].map(({ slug, name }) => ({
    slug,
    name,
    color: getBodyColors(catalog.palettes, {
      ...appearance.body,
      [field]: slug,
    })[palette],
  }));
  return (
    <SwatchRow
      label={t(`avatar.palettes.${palette}`)}
      swatches={swatches}
      selectedSlug={appearance.body[field]}
      onSelect={({ slug }) =>
        onChange(updateBody(appearance, { [field]: slug }))
      }
    />
  );
}
