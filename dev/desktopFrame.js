const MIN_DESKTOP_WIDTH = 700;

export const shouldShowDesktopFrame = () => window.innerWidth >= MIN_DESKTOP_WIDTH;

/** Shows the app in a phone-sized iframe, beside a form that sets the preview `options`. */
export function showDesktopFrame(rootElement, options) {
  rootElement.className = 'desktop';
  rootElement.append(document.getElementById('desktop-frame').content);
  rootElement.querySelector('iframe').src =
    `/?${new URLSearchParams({ ...options, insets: 'notch' })}`;

  const form = rootElement.querySelector('form');
  for (const select of form.elements) {
    select.value = options[select.name] ?? '';
  }
  form.addEventListener('change', () => {
    location.search = new URLSearchParams(
      [...new FormData(form)].filter(([, value]) => value !== ''),
    );
  });
}
