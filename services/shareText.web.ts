import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  try {
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    // Closing the share sheet is a choice. Any other failure means that there is no sheet to use.
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
  }
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  return 'copied';
}
