export default function AccountControls() {
  return null;
}
