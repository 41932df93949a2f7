export function useIncomingRequestCount(): number {
  return 0;
}
