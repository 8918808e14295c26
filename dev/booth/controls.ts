import './controls.css';
import type {Dealer, DealerState} from './dealer';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

export function createControls(dealer: Dealer): HTMLElement {
  const {store} = dealer;
  const toggle = () => dealer.setKeepsDealing(!store.getState().keepsDealing);

  const lying = element('p', {className: 'lying'});
  const advice = element('p', {className: 'advice'});
  const nextSide = element('button', {onclick: dealer.nextSide}, 'Next side');
  const keepDealing = element('button', {onclick: toggle}, 'Keep dealing');

  function show({face, isFilmed, keepsDealing}: DealerState) {
    const card = face ? `No. ${face.card}, ${face.side} up` : 'Empty mat';
    lying.textContent = isFilmed ? card : 'Camera is off';
    advice.textContent = isFilmed
      ? 'Once you reach Capture, let the hand deal. Each side is shot when it lies still.'
      : 'This booth stands in for a camera. Start a session, and a hand deals sample cards.';
    nextSide.disabled = !isFilmed || keepsDealing;
    keepDealing.disabled = !isFilmed;
    keepDealing.ariaPressed = String(keepsDealing);
  }
  show(store.getState());
  store.subscribe(show);

  return element(
    'aside',
    {id: 'practice-booth', ariaLabel: 'Practice booth'},
    element('div', {}, element('h2', {}, 'Practice booth'), lying, advice),
    nextSide,
    keepDealing,
  );
}
