/** What every step of Claim hands to its `Screen`. */
export interface ClaimFrame {
  title: string;
  onLeave(): void;
}
