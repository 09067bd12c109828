import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { isAppLink } from './linking';

/**
 * The deep link that the next navigator opens on a phone: the last one received, or the launch
 * link. It outlasts a sign-in, and ends with the session. The browser keeps this in its URL.
 */
export function useRequestedLink(userId: string | undefined): Promise<string | null> {
  const [link, setLink] = useState(() => Linking.getInitialURL().catch(() => null));
  const [previousUserId, setPreviousUserId] = useState(userId);

  if (userId !== previousUserId) {
    setPreviousUserId(userId);
    if (previousUserId !== undefined) setLink(Promise.resolve(null));
  }

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isAppLink(url)) setLink(Promise.resolve(url));
    });
    return () => subscription.remove();
  }, []);

  return link;
}
