import { LighterHint } from './LighterHint';
import { useLighterReason } from '../hooks/useLighterReason';

export function LighterSuggestion() {
  const reason = useLighterReason();
  if (!reason) return null;
  return <LighterHint text={`You noted ${reason} today. Going lighter or resting is fine.`} />;
}
