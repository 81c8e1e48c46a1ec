export function CascadesScreen() {
  return null;
}
