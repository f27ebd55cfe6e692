import { type Feed, FEEDS } from '@vouch/contract/rules/topics';
import { isNull } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { insertPost } from './insert-post';
import { posts } from './tables';

const STARTER_TEXTS: Record<Feed, Record<string, string>> = {
  social: {
    Other:
      'Whatever you need, someone nearby knows who does it well. Post an Ask, say what done looks like, and let your people point you to theirs.',
    Events:
      'Book the venue first, then the food, then everything else. When you ask for a caterer or a band, give the date and the head count.',
    Cars: 'A good mechanic shows you the worn part and calls before doing extra work. Know one like that? People here will want the name.',
    Music:
      'Choosing a music teacher? Take one trial lesson with two of them, and stay with the one who makes you want to practise that evening.',
    Style:
      'A tailor can do more for a jacket that you own than a new one would. Sleeves and waists are cheap to change. Shoulders are not.',
    Pets: 'Before you leave a pet with a new sitter, try one short visit together. Write down the vet’s number, the food and the hiding places.',
    Family:
      'When you ask for a sitter or a tutor, give ages and hours, and keep names and schools for a private chat. Always call a reference.',
    Health:
      'A friend’s word tells you whether a doctor listens. The public register tells you whether they are licensed. Check both.',
    Fitness:
      'The best gym is the one on your way home. Ask a trainer what they would change if you missed a week: the answer says a lot.',
    Travel:
      'Ask someone who has been there one question: what would you skip next time? It saves more of a trip than any list of sights.',
    Food: 'A useful restaurant tip names the dish, the price and the night to go. Share the place that you keep sending friends to.',
    'Home & repairs':
      'Hiring for a repair? Get the price in writing, with parts and labour apart, and ask for one customer from last year to call.',
  },
  pro: {
    Other:
      'A good introduction says who the person is, what they did for you, and that they agreed to be introduced. Three lines are enough.',
    Startups:
      'Your first ten customers come from introductions. Describe the person who has the problem so well that a friend thinks of a name.',
    Education:
      'Before you pay for a course, talk to someone who finished it a year ago. Ask what they still use, and what they would skip.',
    Trades:
      'Finished a job that you are proud of? Post a before and an after, and ask the customer for a review while it is fresh.',
    'Real estate':
      'Interview three agents. Ask each for their last five sales near you: the asking price, the final price and the days on the market.',
    Legal:
      'Lawyers specialise. When you ask for one, name the kind of matter and the place, and leave the facts of your case out of a public post.',
    Finance:
      'Ask any adviser two things first: how are you paid, and who else pays you? A good one answers both in a sentence.',
    Sales:
      'The best moment to ask for a referral is just after a customer thanks you. Ask for one name, and offer to write the introduction.',
    Marketing:
      'Ask every new customer how they heard of you, and write down their words. After a month you will know where to spend.',
    Design:
      'Briefing a designer? Send the problem, the deadline, the budget and three things that you like. Leave the solution to them.',
    Technology:
      'Hiring a developer for a project? Start with one small paid task. A week of real work tells you more than any interview.',
    Hiring:
      'A job Ask gets better referrals when it gives the pay, the place and the first thing to be done. The reward is paid when you mark the hire.',
  },
};

/** So that a new deployment's feeds are not empty. They have no author, and are labelled. */
export async function addStarterPosts(ctx: Context): Promise<void> {
  if ((await ctx.db.$count(posts, isNull(posts.authorId))) > 0) return;
  for (const feed of FEEDS) {
    for (const [topic, text] of Object.entries(STARTER_TEXTS[feed])) {
      await insertPost(ctx, { authorId: null, kind: 'post', feed, text, topics: [topic] });
    }
  }
}
