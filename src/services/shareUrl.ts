import { Platform, Share } from 'react-native';

export const CAN_SHARE_URL: boolean = true;

/** Opens the share sheet. Closing it is not an error. */
export async function shareUrl(url: string, title: string): Promise<void> {
  // Android ignores `url`, and iOS would share both values.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
}
