export const INDEPENDENCE_NOTICE =
  'Saturday Five is an independent app. It is not affiliated with, or endorsed by, parkrun.';
