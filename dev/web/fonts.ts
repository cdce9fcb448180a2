import barlowSemiBoldUrl from '@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf';
import interRegularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interMediumUrl from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import interSemiBoldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBoldUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';

/** Families carry the PostScript names by which the phones know the same files. */
const FONT_URLS = {
  'Inter-Regular': interRegularUrl,
  'Inter-Medium': interMediumUrl,
  'Inter-SemiBold': interSemiBoldUrl,
  'Inter-Bold': interBoldUrl,
  'BarlowSemiCondensed-SemiBold': barlowSemiBoldUrl,
};

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      // The weight range stops the browser from emboldening a face a second time.
      document.fonts.add(await new FontFace(family, `url(${url})`, {weight: '100 900'}).load());
    }),
  );
}
