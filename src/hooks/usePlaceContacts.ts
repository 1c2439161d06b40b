import type {PlaceDetail} from '@/api/generated';
import {
  createPhoneUrl,
  createWebsiteUrl,
  getWebsiteHost,
} from '@/domain/placeLinks';

import {useOpenUrl} from './useOpenUrl';

type Contact = {text: string; open: () => void};

/** A contact is null when it is missing or cannot be opened. */
export function usePlaceContacts(
  place: PlaceDetail | undefined,
): Record<'phone' | 'website', Contact | null> {
  const openUrl = useOpenUrl();
  const {phone, website} = place ?? {};
  const phoneUrl = phone && createPhoneUrl(phone);
  const websiteUrl = website && createWebsiteUrl(website);
  return {
    phone: phoneUrl ? {text: phone, open: () => openUrl(phoneUrl)} : null,
    website: websiteUrl
      ? {text: getWebsiteHost(websiteUrl), open: () => openUrl(websiteUrl)}
      : null,
  };
}
