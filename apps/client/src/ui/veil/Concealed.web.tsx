import { Component, createRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import type { ConcealedProps } from './Concealed';

/** Takes an element out of the page, and returns the way to put it back as it was. */
function detach(element: HTMLElement): () => void {
  const { parentElement } = element;
  const focused = element.contains(document.activeElement) ? document.activeElement : null;
  const scrolled = [...element.querySelectorAll('*')]
    .filter(({ scrollTop, scrollLeft }) => scrollTop > 0 || scrollLeft > 0)
    .map((box) => ({ box, top: box.scrollTop, left: box.scrollLeft }));
  element.remove();
  return () => {
    parentElement?.append(element);
    // Once an element around this one is back too.
    queueMicrotask(() => {
      for (const { box, top, left } of scrolled) Object.assign(box, { scrollTop: top, scrollLeft: left });
      if (focused instanceof HTMLElement) focused.focus({ preventScroll: true });
    });
  };
}

/**
 * Its content leaves the document and stays mounted, so nothing is there to read, print or search, and nothing
 * typed is lost. A class, since only a class can read the scroll positions before React changes the page.
 */
export class Concealed extends Component<ConcealedProps> {
  private readonly content = createRef<ComponentRef<typeof View>>();
  private putBack?: () => void;

  private takeOut() {
    const element: unknown = this.content.current;
    if (this.props.when && element instanceof HTMLElement) this.putBack ??= detach(element);
  }

  override componentDidMount() {
    this.takeOut();
  }

  override getSnapshotBeforeUpdate() {
    this.takeOut();
    return null;
  }

  override componentDidUpdate() {
    if (this.props.when) return;
    this.putBack?.();
    this.putBack = undefined;
  }

  override render() {
    const { when, style, children } = this.props;
    return (
      <View style={when ? { display: 'none' } : style}>
        <View ref={this.content} style={style}>
          {children}
        </View>
      </View>
    );
  }
}
