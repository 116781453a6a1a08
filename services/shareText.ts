import { Share } from 'react-native';

/** Offers text to other apps. The browser's twin copies it where there is no share sheet. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
