import {z} from 'zod';

import type {Services} from '@/services/types';
import type {WebSocketConnection} from '@/services/webSocket';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const messageSchema = z.object({placeId: z.uuid()});

type Listeners = {
  onPlaceChange: (placeId: string) => void;
  /** Called when a connection opens after another was lost, so changes were missed. */
  onReconnect: () => void;
};

export type LiveUpdates = {
  /** bbox is a result of serializeBbox. */
  setBbox(bbox: string): void;
  stopUpdates(): void;
};

function parsePlaceId(text: string): string | null {
  try {
    return messageSchema.parse(JSON.parse(text)).placeId;
  } catch {
    return null;
  }
}

/** Keeps a connection to /ws/place-updates, reconnecting with exponential backoff. */
export function startLiveUpdates(
  {api, webSockets}: Pick<Services, 'api' | 'webSockets'>,
  {onPlaceChange, onReconnect}: Listeners,
): LiveUpdates {
  const url = `${api.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/place-updates`;
  let connection: WebSocketConnection;
  let bbox: string | null = null;
  let openedAt: number | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendBbox() {
    if (openedAt !== null && bbox !== null) {
      connection.sendText(JSON.stringify({bbox}));
    }
  }

  function scheduleReconnect() {
    // A server that accepts a connection and closes it at once does not reset the backoff.
    const wasStable =
      openedAt !== null && Date.now() - openedAt > MAX_RETRY_DELAY_MS;
    failureCount = wasStable ? 1 : failureCount + 1;
    openedAt = null;
    const delayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      MAX_RETRY_DELAY_MS,
    );
    // Jitter spreads the clients that a server restart disconnected together.
    retryTimer = setTimeout(
      openConnection,
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  function openConnection() {
    connection = webSockets.openConnection(url, {
      onOpen() {
        openedAt = Date.now();
        sendBbox();
        if (failureCount > 0) {
          onReconnect();
        }
      },
      onMessage(text) {
        const placeId = parsePlaceId(text);
        if (placeId !== null) {
          onPlaceChange(placeId);
        }
      },
      onClose: scheduleReconnect,
    });
  }

  openConnection();
  return {
    setBbox(nextBbox) {
      bbox = nextBbox;
      sendBbox();
    },
    stopUpdates() {
      clearTimeout(retryTimer);
      connection.close();
    },
  };
}
