export default function GimbalControls() {
  return null;
}
