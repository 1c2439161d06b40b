import type {LinkService} from '@/services/types';

const ROUTING_ENGINES = {
  walking: 'fossgis_osrm_foot',
  driving: 'fossgis_osrm_car',
};

async function openUrl(url: string) {
  window.open(url, '_blank', 'noopener');
}

export const webLinks: LinkService = {
  openUrl,
  openDirections: ({lat, lng}, travelMode) =>
    openUrl(
      `https://www.openstreetmap.org/directions?engine=${ROUTING_ENGINES[travelMode]}&to=${lat},${lng}`,
    ),
  // A browser opens every link in a new page, so only the page's own URL arrives.
  getLaunchUrl: async () => window.location.href,
  addUrlListener: () => () => {},
};
