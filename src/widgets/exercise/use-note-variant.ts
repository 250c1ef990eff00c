import { useSettings } from '../../live/storage/use-settings';
import { TYPOGRAPHY } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

const VARIANTS_LARGEST_FIRST = ['poster', 'display', 'hero', 'title'] as const;
type NoteVariant = (typeof VARIANTS_LARGEST_FIRST)[number];

/** Widths of the longest names, G♯3 and Sol♯3, so that the size is the same for every note. */
const LETTER_WIDTH_EM = 1.8;
const SYLLABLE_WIDTH_EM = 2.6;

/** Returns the largest note size that suits the window and fits `availableWidth` (0 if unknown). */
export function useNoteVariant(availableWidth: number): NoteVariant {
  const { isCompact, isLarge } = useWindowLayout();
  const widthEm = useSettings().naming === 'letters' ? LETTER_WIDTH_EM : SYLLABLE_WIDTH_EM;
  const phoneVariant = isCompact ? 'hero' : 'display';
  const largestVariant = isLarge ? 'poster' : phoneVariant;
  if (availableWidth === 0) return largestVariant;
  const maxFontSize = Math.min(TYPOGRAPHY[largestVariant].fontSize, availableWidth / widthEm);
  return (
    VARIANTS_LARGEST_FIRST.find((variant) => TYPOGRAPHY[variant].fontSize <= maxFontSize) ?? 'title'
  );
}
