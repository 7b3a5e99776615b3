import { useState } from 'react';

import type { DragCapture } from './types';

function createDragCapture(): DragCapture {
  let surface: HTMLElement | undefined;
  let listening = new AbortController();
  let pointerId = 0;
  let state: 'free' | 'holding' | 'dropped' = 'free';

  function preventWhileHolding(event: Event): void {
    if (state === 'holding' && event.cancelable) event.preventDefault();
  }

  function listen(element: HTMLElement, signal: AbortSignal): void {
    const options = { capture: true, passive: false, signal };
    const on = <Name extends keyof HTMLElementEventMap>(
      name: Name,
      listener: (event: HTMLElementEventMap[Name]) => unknown,
    ): void => element.addEventListener(name, listener, options);

    on('pointerdown', (event) => {
      pointerId = event.pointerId;
      if (state === 'dropped') state = 'free';
    });
    on('touchmove', preventWhileHolding);
    // A touch stays with the element that it began on, even once a list has taken that off the page.
    on('touchstart', ({ target }) =>
      target?.addEventListener('touchmove', preventWhileHolding, options),
    );
    on('contextmenu', preventWhileHolding);
    on('dragstart', (event) => event.preventDefault());
    // Gesture Handler would cancel the drag as the pointer passes to the surface.
    on(
      'lostpointercapture',
      (event) => state === 'holding' && event.target !== element && event.stopPropagation(),
    );
    on('click', (event) => state === 'dropped' && event.detail > 0 && event.stopPropagation());
  }

  return {
    attach(view) {
      listening.abort();
      listening = new AbortController();
      surface = view as unknown as HTMLElement;
      if (view) listen(surface, listening.signal);
    },
    capture() {
      state = 'holding';
      surface?.setPointerCapture(pointerId);
    },
    releaseCapture() {
      if (state === 'holding') state = 'dropped';
    },
  };
}

/** Keeps the browser from scrolling, opening a menu or clicking because of a drag. */
export function useDragCapture(): DragCapture {
  return useState(createDragCapture)[0];
}
