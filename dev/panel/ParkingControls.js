export default function ParkingControls() {
  return null;
}
