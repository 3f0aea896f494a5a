import { buildApiServer } from '@/dev/backend/apiServer';

export default buildApiServer;
