export function ParkingListScreen() {
  return null;
}
