import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../tags/model';
import { useTheme } from '../theme';

export type TagAppearance = Pick<Tag, 'name' | 'colorHex'>;

/** Returns a function that gives a tag's name and color, or those of "Untagged" for no tag. */
export function useTagAppearance(): (
  tag: TagAppearance | null | undefined,
) => TagAppearance {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return useMemo(() => {
    const untagged = { name: t('common.untagged'), colorHex: colors.untagged };
    return tag => tag ?? untagged;
  }, [colors, t]);
}
