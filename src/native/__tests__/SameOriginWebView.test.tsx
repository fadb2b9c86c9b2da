import {render, screen} from '@testing-library/react-native';
import {runInNewContext} from 'node:vm';
import {createRef} from 'react';

import SameOriginWebView from '../SameOriginWebView';
import {describeOn, PLATFORMS} from './platforms';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

/** Renders the adapter with `window` as the global object of its page. */
function renderWebView(window = {}) {
  const props = {ref: createRef(), onMessage: jest.fn(), onError: jest.fn()};
  const injectJavaScript = script =>
    runInNewContext(script, {window, MessageEvent});
  render(
    <SameOriginWebView
      url="https://api.example.org/viewer"
      title="Panorama"
      {...props}
    />,
    {createNodeMock: () => ({injectJavaScript})},
  );
  return {...props, nativeProps: screen.root.props};
}

describeOn(PLATFORMS, () => {
  test.each([
    ['https://api.example.org/viewer?image=2', true],
    ['https://other.example.org/viewer', false],
    ['https://api.example.org.example.com/', false],
    ['https://api.example.org@example.com/', false],
    ['https://api.example.org:8443/', false],
    ['http://api.example.org/viewer', false],
    ['tel:123', false],
  ])('answers a navigation to %s with %s', (url, expected) => {
    const {nativeProps} = renderWebView();
    expect(nativeProps.onShouldStartLoadWithRequest({url})).toBe(expected);
  });

  test('leaves no URL for the library to open in another app', () => {
    expect(renderWebView().nativeProps.originWhitelist).toEqual(['*']);
  });

  test("delivers a message to the page's window as text", () => {
    const data = `"'); 左转 \\ \n`;
    const dispatchEvent = jest.fn();
    renderWebView({dispatchEvent}).ref.current.postMessage(data);
    const [event] = dispatchEvent.mock.lastCall;
    expect([event.type, event.data]).toEqual(['message', data]);
  });

  test("forwards the page's messages", () => {
    const {nativeProps, onMessage} = renderWebView();
    nativeProps.onMessage({nativeEvent: {data: 'ready'}});
    expect(onMessage).toHaveBeenCalledWith('ready');
  });

  test.each([
    'onError',
    'onHttpError',
    'onRenderProcessGone',
    'onContentProcessDidTerminate',
  ])('reports %s as a load error', handlerName => {
    const {nativeProps, onError} = renderWebView();
    nativeProps[handlerName]({nativeEvent: {}});
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describeOn(['android'], () => {
  test('loads a page that has no orientation permission API', () => {
    const {nativeProps} = renderWebView({DeviceOrientationEvent: {}});
    expect(nativeProps.onLoad).not.toThrow();
  });
});

describeOn(['ios'], () => {
  test('requests orientation events for the loaded page', () => {
    const requestPermission = jest.fn();
    renderWebView({
      DeviceOrientationEvent: {requestPermission},
    }).nativeProps.onLoad();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
