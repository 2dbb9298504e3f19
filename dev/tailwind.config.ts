import config from '../tailwind.config';

export default { ...config, content: [...config.content, `${__dirname}/menu/**/*.tsx`] };
