// An image's `outcome` is its size once it shows, or else `{ error }`.
import { addNativeView, fire } from '../system/fabric';
import { loadImage } from '../system/images';
import { isAndroid } from '../system/platform';

const uriIn = props => props.source?.[0].uri;

addNativeView('RCTImageView', {
  async update(view, oldProps) {
    const uri = uriIn(view.props);
    // Both platforms compare sources by address, so new headers alone load nothing.
    if (!uri || uri === uriIn(oldProps)) return;
    // ReactImageView.kt never looks at the headers inside a source.
    const { headers } = isAndroid ? view.props : view.props.source[0];

    view.outcome = undefined;
    const outcome = await loadImage(uri, headers).catch(({ message }) => ({
      error: message,
    }));
    if (uri !== uriIn(view.props)) return;
    view.outcome = outcome;
    if (isAndroid && !view.props.shouldNotifyLoadEvents) return;
    if (outcome.error) fire(view, 'topError', outcome);
    else fire(view, 'topLoad', { source: { uri, ...outcome } });
    fire(view, 'topLoadEnd');
  },
});
