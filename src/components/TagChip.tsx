import type { ReactElement } from 'react';
import { useCatalog } from '../api/catalog';
import { useLanguage } from '../i18n';
import Chip, { type ChipProps } from './Chip';
import { getTagIcon } from './tagIcons';

type Props = Omit<ChipProps, 'label' | 'icon'> & { tagId: string };

/** Renders nothing until the catalog has loaded. A read-only chip has no tag icon. */
export default function TagChip({
  tagId,
  ...chipProps
}: Props): ReactElement | null {
  const language = useLanguage();
  const tag = useCatalog().data?.tags.find(({ id }) => id === tagId);
  if (!tag) {
    return null;
  }
  const hasIcon =
    chipProps.onPress !== undefined && chipProps.trailingIcon === undefined;
  return (
    <Chip
      label={tag.name[language]}
      icon={hasIcon ? getTagIcon(tag) : undefined}
      {...chipProps}
    />
  );
}
