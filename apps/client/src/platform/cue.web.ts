let audio: AudioContext | undefined;

/** Laptops and iPhones' browsers can't buzz, so there is also a short, quiet tone. */
export function giveCue(): void {
  navigator.vibrate?.(200);
  audio ??= new AudioContext();
  void audio.resume();
  const tone = new OscillatorNode(audio, { frequency: 660 });
  tone.connect(new GainNode(audio, { gain: 0.08 })).connect(audio.destination);
  tone.start();
  tone.stop(audio.currentTime + 0.15);
}

export const CUE = 'a soft tone';
