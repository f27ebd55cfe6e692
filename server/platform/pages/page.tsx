import type { ComponentChildren, VNode } from 'preact';
import type { Context } from '../context';
import { PAGE_STYLE } from './style';

export interface PageContent {
  title: string;
  body: ComponentChildren;
  /** More tags for the head, such as Open Graph's. */
  head?: ComponentChildren;
  status?: number;
}

export function Page({ ctx, title, head, body }: PageContent & { ctx: Context }): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${ctx.settings.OPERATOR_NAME}`}</title>
        <link rel="icon" href="/app/favicon.ico" />
        {head}
        <style dangerouslySetInnerHTML={{ __html: PAGE_STYLE }} />
      </head>
      <body>
        {ctx.settings.mode === 'demo' && <aside class="demo">This is a demo with play money.</aside>}
        <header>VOUCH</header>
        <main>{body}</main>
        <footer>
          <a href="/terms">Terms</a>
          <a href="/privacy">Privacy</a>
          <a href="/support">Support</a>
          <a href="/delete-account">Delete my data</a>
        </footer>
      </body>
    </html>
  );
}

/** A page whose first card is headed by its title. */
export function cardPage(title: string, content: ComponentChildren, below?: ComponentChildren): PageContent {
  const body = (
    <>
      <section class="card">
        <h1>{title}</h1>
        {content}
      </section>
      {below}
    </>
  );
  return { title, body };
}
