// The suites share one test file because Jest loads the whole app again for each test file.
import './screens/routes';
import './screens/overlays';
import './screens/pickers';
import './screens/billing';
import './screens/reminders';
import './screens/system-calendar';
import './screens/importing';
