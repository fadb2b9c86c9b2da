import {createHttpBackend} from '@/services/httpBackend';

import {API_PATH} from './previewUrls';
import {renderPreview} from './renderPreview';

renderPreview(createHttpBackend(window.location.origin + API_PATH));
