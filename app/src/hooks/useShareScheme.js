import { renderRoomSvg } from '../components/rooms/renderRoomSvg';
import { findRoomTemplate } from '../components/rooms/roomTemplates';
import { createSchemeSheet } from '../utils/documents/schemeSheet';
import { getZoneHexes } from '../utils/schemes';
import { useAccount } from './useAccount';
import { useDocuments } from './useDocuments';

/**
 * Returns `shareScheme({ name, roomId, shadesByZone })`, which shares the painted room and its shade
 * codes as a PDF. It never rejects. `name` and `roomId` are optional.
 */
export function useShareScheme() {
  const { shareDocument } = useDocuments();
  const { data: account } = useAccount({ enabled: false });

  return function shareScheme({ name, roomId, shadesByZone }) {
    return shareDocument(
      createSchemeSheet({
        name,
        roomName: findRoomTemplate(roomId).name,
        roomSvg: renderRoomSvg(roomId, getZoneHexes(shadesByZone)),
        shadesByZone,
        account,
        date: new Date(),
      }),
    );
  };
}
