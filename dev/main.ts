// The booth takes the webcam's place before the app starts.
import './booth/install';
import '../web/main';
