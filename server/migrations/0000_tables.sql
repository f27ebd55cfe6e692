CREATE TABLE "admin_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"admin_id" uuid NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid,
	"target_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "business_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("name", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'A') || setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("category", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'B')) STORED
);
--> statement-breakpoint
CREATE TABLE "code_holders" (
	"id" text PRIMARY KEY NOT NULL,
	"codes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sent_at_ms" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"wrong_at_ms" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"wrong_in_a_row" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "frozen_contacts" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"contact" text,
	"handle" text,
	"type" text DEFAULT 'member' NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"interests_social" text[] DEFAULT '{}' NOT NULL,
	"interests_pro" text[] DEFAULT '{}' NOT NULL,
	"conversion_score" integer DEFAULT 0 NOT NULL,
	"referrals_made" integer DEFAULT 0 NOT NULL,
	"referrals_converted" integer DEFAULT 0 NOT NULL,
	"converted_askers" integer DEFAULT 0 NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("display_name", '') || ' ' || coalesce("handle", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'A') || setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("bio", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'B')) STORED,
	"is_sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"onboarded_at" timestamp (3) with time zone,
	"frozen_reason" text,
	"purge_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	"status" text GENERATED ALWAYS AS (case when purge_at is not null then 'deleted' when frozen_reason is not null then 'frozen' else 'active' end) STORED NOT NULL,
	CONSTRAINT "users_contact_unique" UNIQUE("contact"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "activity_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"text" text NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_marks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"read_up_to_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"sign_in_hash" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "asker_records" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"contact_asks" integer DEFAULT 0 NOT NULL,
	"paid_asks" integer DEFAULT 0 NOT NULL,
	"posted_at" timestamp (3) with time zone[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "asks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"feed" text NOT NULL,
	"category" text NOT NULL,
	"area" text NOT NULL,
	"is_job" boolean NOT NULL,
	"budget_cents" bigint,
	"reward_coins" bigint NOT NULL,
	"status" text NOT NULL,
	"ending" text,
	"closed_referral_id" uuid,
	"referral_count" integer DEFAULT 0 NOT NULL,
	"changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"first_referral_at" timestamp (3) with time zone,
	"first_accept_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"erase_at" timestamp (3) with time zone,
	CONSTRAINT "ask_ends_with_its_cause" CHECK (("asks"."status" = 'open') = ("asks"."ending" is null)),
	CONSTRAINT "awarded_ask_has_a_winner" CHECK (("asks"."ending" is not distinct from 'award') = ("asks"."closed_referral_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "conversion_pairs" (
	"referrer_id" uuid NOT NULL,
	"asker_id" uuid NOT NULL,
	"conversions" integer NOT NULL,
	CONSTRAINT "conversion_pairs_referrer_id_asker_id_pk" PRIMARY KEY("referrer_id","asker_id")
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ask_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"referrer_id" uuid NOT NULL,
	"referee_user_id" uuid,
	"referee_name" text,
	"referee_contact" text,
	"contact_hash" text,
	"invite_hash" text,
	"note" text NOT NULL,
	"answer" text,
	"status" text NOT NULL,
	"rejection" text,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "no_self_referral" CHECK ("referrals"."referee_user_id" <> "referrals"."referrer_id"),
	CONSTRAINT "rejection_has_its_cause" CHECK (("referrals"."status" = 'rejected') = ("referrals"."rejection" is not null))
);
--> statement-breakpoint
CREATE TABLE "collab_applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"collab_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"post_id" uuid,
	"status" text NOT NULL,
	"ending" text,
	"reason" text DEFAULT '' NOT NULL,
	"paid_coins" bigint DEFAULT 0 NOT NULL,
	"paid_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "collab_applications_postId_unique" UNIQUE("post_id"),
	CONSTRAINT "one_application_of_a_creator" UNIQUE("creator_id","collab_id"),
	CONSTRAINT "application_ends_with_its_cause" CHECK (("collab_applications"."status" = 'rejected') = ("collab_applications"."ending" is not null))
);
--> statement-breakpoint
CREATE TABLE "collabs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"model" text NOT NULL,
	"rate" bigint NOT NULL,
	"cap_coins" bigint NOT NULL,
	"listing_id" uuid,
	"budget_coins" bigint NOT NULL,
	"reserved_coins" bigint DEFAULT 0 NOT NULL,
	"paid_coins" bigint DEFAULT 0 NOT NULL,
	"returned_coins" bigint DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "budget_covers_its_parts" CHECK ("collabs"."reserved_coins" >= 0 and "collabs"."reserved_coins" + "collabs"."paid_coins" + "collabs"."returned_coins" <= "collabs"."budget_coins")
);
--> statement-breakpoint
CREATE TABLE "collab_paid_orders" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_files" (
	"batch_id" uuid PRIMARY KEY NOT NULL,
	"left_out_ids" uuid[] NOT NULL,
	"downloaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pool_points" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "pool_points_post_id_user_id_source_pk" PRIMARY KEY("post_id","user_id","source")
);
--> statement-breakpoint
CREATE TABLE "pool_shares" (
	"user_id" uuid NOT NULL,
	"week_id" uuid NOT NULL,
	"views" integer DEFAULT 0 NOT NULL,
	"likes" integer DEFAULT 0 NOT NULL,
	"reactions" integer DEFAULT 0 NOT NULL,
	"coins" bigint,
	CONSTRAINT "pool_shares_user_id_week_id_pk" PRIMARY KEY("user_id","week_id")
);
--> statement-breakpoint
CREATE TABLE "pool_weeks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"stage" text DEFAULT 'running' NOT NULL,
	"counted_to" jsonb,
	"pool_coins" bigint DEFAULT 0 NOT NULL,
	"points" bigint DEFAULT 0 NOT NULL,
	"paid_coins" bigint DEFAULT 0 NOT NULL,
	"paid_creators" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "pool_weeks_endsAt_unique" UNIQUE("ends_at"),
	CONSTRAINT "week_pays_no_more_than_its_pool" CHECK ("pool_weeks"."paid_coins" <= "pool_weeks"."pool_coins")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"role" text NOT NULL,
	CONSTRAINT "group_members_once" UNIQUE("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "group_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_requests_once" UNIQUE("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"is_private" boolean NOT NULL,
	"member_count" integer DEFAULT 0 NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("name", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'A') || setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("description", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'B')) STORED,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"owner_id" uuid,
	"purpose" text,
	"balance" bigint DEFAULT 0 NOT NULL,
	"ending" text,
	CONSTRAINT "no_negative_balance" CHECK ("ledger_accounts"."balance" >= 0 or "ledger_accounts"."kind" = 'outside'),
	CONSTRAINT "ended_account_is_empty" CHECK ("ledger_accounts"."ending" is null or ("ledger_accounts"."balance" = 0 and "ledger_accounts"."kind" in ('hold', 'escrow')))
);
--> statement-breakpoint
CREATE TABLE "ledger_transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"coins" bigint NOT NULL,
	"reason" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transfer_moves_coins" CHECK ("ledger_transfers"."coins" > 0 and "ledger_transfers"."from_id" <> "ledger_transfers"."to_id")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sharer_id" uuid NOT NULL,
	"item_type" text NOT NULL,
	"item_id" uuid NOT NULL,
	"clicks" integer DEFAULT 0 NOT NULL,
	"conversions" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "share_links_sharerId_itemId_itemType_unique" UNIQUE("sharer_id","item_id","item_type")
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing_id" uuid,
	"code" text NOT NULL,
	"percent_off" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_coupon_for_a_code" UNIQUE("seller_id","code")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"image_urls" text[] DEFAULT '{}' NOT NULL,
	"price_cents" bigint NOT NULL,
	"accepts_coins" boolean NOT NULL,
	"stock" integer,
	"cashback_percent" integer DEFAULT 0 NOT NULL,
	"commission_percent" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("title", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'A') || setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("description", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'B')) STORED,
	CONSTRAINT "no_negative_stock" CHECK ("listings"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"title" text NOT NULL,
	"price_cents" bigint NOT NULL,
	"amount_cents" bigint NOT NULL,
	"coins_used" bigint NOT NULL,
	"hold_id" uuid NOT NULL,
	"took_stock" boolean NOT NULL,
	"coupon_id" uuid,
	"share_link_id" uuid,
	"referral_id" uuid,
	"referrer_id" uuid,
	"cashback_coins" bigint DEFAULT 0 NOT NULL,
	"commission_coins" bigint DEFAULT 0 NOT NULL,
	"delivery_details" text DEFAULT '' NOT NULL,
	"problem" text DEFAULT '' NOT NULL,
	"stage" text NOT NULL,
	"status" text GENERATED ALWAYS AS (case when stage in ('sent', 'disputed') then 'paid' else stage end) STORED NOT NULL,
	"moved_by" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"disputed_at" timestamp (3) with time zone,
	"fulfilled_at" timestamp (3) with time zone,
	"undone_at" timestamp (3) with time zone,
	CONSTRAINT "nobody_buys_from_themselves" CHECK ("orders"."buyer_id" <> "orders"."seller_id"),
	CONSTRAINT "order_parts_fit_its_amount" CHECK ("orders"."coins_used" between 0 and "orders"."amount_cents" and "orders"."cashback_coins" + "orders"."commission_coins" <= "orders"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "referral_listings" (
	"referral_id" uuid PRIMARY KEY NOT NULL,
	"ask_id" uuid NOT NULL,
	"referrer_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_owner_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_review_for_a_target" UNIQUE("author_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid,
	"summary" text NOT NULL,
	"image_urls" text[] DEFAULT '{}' NOT NULL,
	"clip_url" text,
	"reason" text NOT NULL,
	"state" text NOT NULL,
	"outcome" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_report_for_a_target" UNIQUE("reporter_id","target_id","target_type")
);
--> statement-breakpoint
CREATE TABLE "deployment" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"currency" text NOT NULL,
	"secret_check" text NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"payouts_paused_at" timestamp (3) with time zone,
	CONSTRAINT "deployment_has_one_row" CHECK ("deployment"."is_only_row")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"result_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"contact_hash" text NOT NULL,
	"sealed_message" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"name" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"is_counted" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "post_reactions" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reaction" text NOT NULL,
	CONSTRAINT "post_reactions_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "post_topics" (
	"feed" text NOT NULL,
	"topic" text NOT NULL,
	"post_id" uuid NOT NULL,
	CONSTRAINT "post_topics_feed_topic_post_id_pk" PRIMARY KEY("feed","topic","post_id")
);
--> statement-breakpoint
CREATE TABLE "post_views" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_views_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid,
	"kind" text NOT NULL,
	"feed" text NOT NULL,
	"text" text NOT NULL,
	"topics" text[] DEFAULT '{}' NOT NULL,
	"media" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"group_id" uuid,
	"status" text DEFAULT 'published' NOT NULL,
	"is_paid" boolean DEFAULT false NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"view_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"reaction_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(replace(replace(replace(translate(lower(regexp_replace(normalize(coalesce("text", ''), NFKD), '[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]', '', 'g')), 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), '''([[:alpha:]]+)', '\1 \1', 'g'), '[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]', ' ', 'g'), '[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+', ' \& ', 'g')), 'B')) STORED,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"receipt" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"purge_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	"contact_hash" text,
	"hash_review_at" timestamp (3) with time zone,
	CONSTRAINT "deletions_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "deletions_receipt_unique" UNIQUE("receipt")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"media_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"sent_digest" text NOT NULL,
	"is_served" boolean DEFAULT false NOT NULL,
	"use_count" integer DEFAULT 0 NOT NULL,
	"discard_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "uploads_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "bank_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_payee" text NOT NULL,
	"last_four" text NOT NULL,
	"account_hash" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"is_replacement" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cashouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"coins" bigint NOT NULL,
	"state" text DEFAULT 'requested' NOT NULL,
	"is_closing" boolean DEFAULT false NOT NULL,
	"sealed_payee" text NOT NULL,
	"last_four" text NOT NULL,
	"account_hash" text NOT NULL,
	"batch_id" uuid,
	"reference" text,
	"rejection" text,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"rejected_at" timestamp (3) with time zone,
	CONSTRAINT "cashout_is_positive" CHECK ("cashouts"."coins" > 0),
	CONSTRAINT "rejected_cashout_says_how" CHECK (("cashouts"."state" = 'rejected') = ("cashouts"."rejection" is not null))
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"method" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"coins" bigint NOT NULL,
	"received_coins" bigint,
	"reported_charge" text,
	"reference" text NOT NULL,
	"checkout_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"reversed_at" timestamp (3) with time zone,
	CONSTRAINT "payments_reference_unique" UNIQUE("reference"),
	CONSTRAINT "payment_is_positive" CHECK ("payments"."coins" > 0 and "payments"."received_coins" > 0),
	CONSTRAINT "paid_payment_has_amount" CHECK (("payments"."state" in ('paid', 'reversed')) = ("payments"."received_coins" is not null))
);
--> statement-breakpoint
CREATE TABLE "payout_batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_pins" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"wrong_in_a_row" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"paused_until" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "admin_actions" ADD CONSTRAINT "admin_actions_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_actions" ADD CONSTRAINT "admin_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_profiles" ADD CONSTRAINT "business_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_sign_in_hash_tokens_hash_fk" FOREIGN KEY ("sign_in_hash") REFERENCES "public"."tokens"("hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asker_records" ADD CONSTRAINT "asker_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asks" ADD CONSTRAINT "asks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_ask_id_asks_id_fk" FOREIGN KEY ("ask_id") REFERENCES "public"."asks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_users_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referee_user_id_users_id_fk" FOREIGN KEY ("referee_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collab_applications" ADD CONSTRAINT "collab_applications_collab_id_collabs_id_fk" FOREIGN KEY ("collab_id") REFERENCES "public"."collabs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collab_applications" ADD CONSTRAINT "collab_applications_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collab_applications" ADD CONSTRAINT "collab_applications_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collabs" ADD CONSTRAINT "collabs_id_posts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collabs" ADD CONSTRAINT "collabs_business_id_users_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collab_paid_orders" ADD CONSTRAINT "collab_paid_orders_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collab_paid_orders" ADD CONSTRAINT "collab_paid_orders_application_id_collab_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."collab_applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_files" ADD CONSTRAINT "payout_files_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_points" ADD CONSTRAINT "pool_points_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_shares" ADD CONSTRAINT "pool_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_shares" ADD CONSTRAINT "pool_shares_week_id_pool_weeks_id_fk" FOREIGN KEY ("week_id") REFERENCES "public"."pool_weeks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_requests" ADD CONSTRAINT "group_requests_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_requests" ADD CONSTRAINT "group_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_sharer_id_users_id_fk" FOREIGN KEY ("sharer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_referrer_id_users_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referral_listings" ADD CONSTRAINT "referral_listings_referrer_id_users_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referral_listings" ADD CONSTRAINT "referral_listings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_target_owner_id_users_id_fk" FOREIGN KEY ("target_owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reactions" ADD CONSTRAINT "post_reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reactions" ADD CONSTRAINT "post_reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_topics" ADD CONSTRAINT "post_topics_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_views" ADD CONSTRAINT "post_views_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_views" ADD CONSTRAINT "post_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletions" ADD CONSTRAINT "deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cashouts" ADD CONSTRAINT "cashouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cashouts" ADD CONSTRAINT "cashouts_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_devices" ADD CONSTRAINT "wallet_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_pins" ADD CONSTRAINT "wallet_pins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "admin_actions_user_id_id_index" ON "admin_actions" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "business_profiles_search_index" ON "business_profiles" USING gin ("search") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "code_holders_expires_at_index" ON "code_holders" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "follows_followee_id_follower_id_index" ON "follows" USING btree ("followee_id","follower_id");--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_expires_at_index" ON "tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_id_index" ON "users" USING btree ("id") WHERE "users"."frozen_reason" is not null;--> statement-breakpoint
CREATE INDEX "users_awaiting_erasure_index" ON "users" USING btree ("id") WHERE "users"."purge_at" is not null and "users"."erased_at" is null;--> statement-breakpoint
CREATE INDEX "users_type_id_index" ON "users" USING btree ("type","id");--> statement-breakpoint
CREATE INDEX "users_follower_count_id_index" ON "users" USING btree ("follower_count","id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "activity_items_user_id_id_index" ON "activity_items" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "activity_items_actor_id_index" ON "activity_items" USING btree ("actor_id") WHERE "activity_items"."actor_id" is not null;--> statement-breakpoint
CREATE INDEX "asks_owner_id_id_index" ON "asks" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "asks_feed_id_index" ON "asks" USING btree ("feed","id") WHERE "asks"."status" = 'open';--> statement-breakpoint
CREATE INDEX "asks_expires_at_index" ON "asks" USING btree ("expires_at") WHERE "asks"."status" = 'open';--> statement-breakpoint
CREATE INDEX "asks_remind_at_index" ON "asks" USING btree ("remind_at") WHERE "asks"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "asks_erase_at_index" ON "asks" USING btree ("erase_at") WHERE "asks"."erase_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_referral_of_a_member" ON "referrals" USING btree ("referee_user_id","ask_id","referrer_id") WHERE "referrals"."referee_user_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_referral_of_a_contact" ON "referrals" USING btree ("contact_hash","ask_id","referrer_id") WHERE "referrals"."contact_hash" is not null and "referrals"."referee_user_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_winner" ON "referrals" USING btree ("ask_id") WHERE "referrals"."status" = 'converted';--> statement-breakpoint
CREATE UNIQUE INDEX "referrals_invite_hash_index" ON "referrals" USING btree ("invite_hash") WHERE "referrals"."invite_hash" is not null;--> statement-breakpoint
CREATE INDEX "referrals_shortlist" ON "referrals" USING btree ("ask_id","group_id","id");--> statement-breakpoint
CREATE INDEX "referrals_accepted" ON "referrals" USING btree ("ask_id","group_id","id") WHERE "referrals"."status" = 'accepted';--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_id_index" ON "referrals" USING btree ("referrer_id","id");--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_ask_id_index" ON "referrals" USING btree ("referrer_id","ask_id");--> statement-breakpoint
CREATE INDEX "referrals_referee_user_id_id_index" ON "referrals" USING btree ("referee_user_id","id") WHERE "referrals"."referee_user_id" is not null;--> statement-breakpoint
CREATE INDEX "referrals_given_contact" ON "referrals" USING btree ("contact_hash") WHERE "referrals"."contact_hash" is not null and "referrals"."referee_user_id" is not null;--> statement-breakpoint
CREATE INDEX "collab_applications_collab_id_id_index" ON "collab_applications" USING btree ("collab_id","id");--> statement-breakpoint
CREATE INDEX "collab_applications_collab_id_status_index" ON "collab_applications" USING btree ("collab_id","status");--> statement-breakpoint
CREATE INDEX "collab_applications_due_at_index" ON "collab_applications" USING btree ("due_at") WHERE "collab_applications"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "collabs_business_id_id_index" ON "collabs" USING btree ("business_id","id");--> statement-breakpoint
CREATE INDEX "collabs_id_index" ON "collabs" USING btree ("id") WHERE "collabs"."status" = 'open';--> statement-breakpoint
CREATE INDEX "collabs_ends_at_index" ON "collabs" USING btree ("ends_at") WHERE "collabs"."status" = 'open';--> statement-breakpoint
CREATE INDEX "collabs_paying_for_orders" ON "collabs" USING btree ("id") WHERE "collabs"."model" = 'conversion' and "collabs"."reserved_coins" > 0;--> statement-breakpoint
CREATE INDEX "collab_paid_orders_application_id_index" ON "collab_paid_orders" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "pool_points_user_id_index" ON "pool_points" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pool_shares_week_id_user_id_index" ON "pool_shares" USING btree ("week_id","user_id") WHERE "pool_shares"."coins" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_unsplit_week" ON "pool_weeks" USING btree ((true)) WHERE "pool_weeks"."stage" <> 'split';--> statement-breakpoint
CREATE INDEX "group_members_group_id_id_user_id_index" ON "group_members" USING btree ("group_id","id","user_id");--> statement-breakpoint
CREATE INDEX "group_requests_group_id_id_index" ON "group_requests" USING btree ("group_id","id");--> statement-breakpoint
CREATE INDEX "groups_owner_id_index" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "groups_search_index" ON "groups" USING gin ("search") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "ledger_accounts_owner_id_id_index" ON "ledger_accounts" USING btree ("owner_id","id") WHERE "ledger_accounts"."ending" is null and "ledger_accounts"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "ledger_accounts_id_index" ON "ledger_accounts" USING btree ("id") WHERE "ledger_accounts"."kind" = 'owed';--> statement-breakpoint
CREATE INDEX "ledger_transfers_from_id_id_index" ON "ledger_transfers" USING btree ("from_id","id");--> statement-breakpoint
CREATE INDEX "ledger_transfers_to_id_id_index" ON "ledger_transfers" USING btree ("to_id","id");--> statement-breakpoint
CREATE INDEX "ledger_rewards_given" ON "ledger_transfers" USING btree ("from_id","coins") WHERE "ledger_transfers"."reason" = 'referrerReward';--> statement-breakpoint
CREATE INDEX "coupons_listing_id_index" ON "coupons" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "listings_search_index" ON "listings" USING gin ("search") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "listings_seller_id_id_index" ON "listings" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "listings_type_id_index" ON "listings" USING btree ("type","id") WHERE "listings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "orders_buyer_id_id_index" ON "orders" USING btree ("buyer_id","id");--> statement-breakpoint
CREATE INDEX "orders_unpaid_index" ON "orders" USING btree ("buyer_id") WHERE "orders"."stage" = 'pending';--> statement-breakpoint
CREATE INDEX "orders_seller_id_id_index" ON "orders" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "orders_from_referrals" ON "orders" USING btree ("seller_id","referral_id","cashback_coins","commission_coins") WHERE "orders"."referral_id" is not null and "orders"."stage" = 'fulfilled';--> statement-breakpoint
CREATE INDEX "orders_listing_id_buyer_id_index" ON "orders" USING btree ("listing_id","buyer_id");--> statement-breakpoint
CREATE INDEX "orders_due_at_index" ON "orders" USING btree ("due_at") WHERE "orders"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_stage_id_index" ON "orders" USING btree ("stage","id") WHERE "orders"."stage" in ('paid', 'sent', 'disputed');--> statement-breakpoint
CREATE INDEX "orders_share_link_id_fulfilled_at_index" ON "orders" USING btree ("share_link_id","fulfilled_at") WHERE "orders"."share_link_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_referrer_id_index" ON "orders" USING btree ("referrer_id") WHERE "orders"."referrer_id" is not null;--> statement-breakpoint
CREATE INDEX "referral_listings_ask_id_index" ON "referral_listings" USING btree ("ask_id");--> statement-breakpoint
CREATE INDEX "referral_listings_listing_id_index" ON "referral_listings" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "referral_listings_seller_id_referral_id_index" ON "referral_listings" USING btree ("seller_id","referral_id");--> statement-breakpoint
CREATE INDEX "referral_listings_referrer_id_index" ON "referral_listings" USING btree ("referrer_id");--> statement-breakpoint
CREATE INDEX "reviews_of_a_target" ON "reviews" USING btree ("target_id","id","author_id","rating");--> statement-breakpoint
CREATE INDEX "reviews_target_owner_id_index" ON "reviews" USING btree ("target_owner_id");--> statement-breakpoint
CREATE INDEX "reports_state_id_index" ON "reports" USING btree ("state","id") WHERE "reports"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_owner_id_index" ON "reports" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "reports_expires_at_index" ON "reports" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "idempotency_keys_expires_at_index" ON "idempotency_keys" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "outbox_next_attempt_at_index" ON "outbox" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "outbox_expires_at_id_index" ON "outbox" USING btree ("expires_at","id");--> statement-breakpoint
CREATE INDEX "outbox_contact_hash_index" ON "outbox" USING btree ("contact_hash");--> statement-breakpoint
CREATE INDEX "tallies_ends_at_index" ON "tallies" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "comments_post_id_id_index" ON "comments" USING btree ("post_id","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_id_index" ON "comments" USING btree ("author_id","id");--> statement-breakpoint
CREATE INDEX "post_likes_user_id_post_id_index" ON "post_likes" USING btree ("user_id","post_id");--> statement-breakpoint
CREATE INDEX "post_likes_created_at_index" ON "post_likes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "post_likes_author_id_created_at_index" ON "post_likes" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "post_reactions_user_id_post_id_index" ON "post_reactions" USING btree ("user_id","post_id");--> statement-breakpoint
CREATE INDEX "post_reactions_created_at_index" ON "post_reactions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "post_reactions_author_id_created_at_index" ON "post_reactions" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "post_topics_post_id_index" ON "post_topics" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "post_views_user_id_post_id_index" ON "post_views" USING btree ("user_id","post_id");--> statement-breakpoint
CREATE INDEX "post_views_created_at_index" ON "post_views" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "post_views_author_id_created_at_index" ON "post_views" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "posts_by_author_and_feed" ON "posts" USING btree ("author_id","feed","id","group_id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "posts_author_id_kind_id_index" ON "posts" USING btree ("author_id","kind","id");--> statement-breakpoint
CREATE INDEX "posts_group_id_id_index" ON "posts" USING btree ("group_id","id") WHERE "posts"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_search_index" ON "posts" USING gin ("search") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "deletions_next_attempt_at_index" ON "deletions" USING btree ("next_attempt_at") WHERE "deletions"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "deletions_contact_hash_index" ON "deletions" USING btree ("contact_hash") WHERE "deletions"."contact_hash" is not null;--> statement-breakpoint
CREATE INDEX "deletions_hash_review_at_index" ON "deletions" USING btree ("hash_review_at") WHERE "deletions"."hash_review_at" is not null;--> statement-breakpoint
CREATE INDEX "uploads_owner_id_id_index" ON "uploads" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "uploads_discard_at_index" ON "uploads" USING btree ("discard_at") WHERE "uploads"."discard_at" is not null;--> statement-breakpoint
CREATE INDEX "bank_accounts_account_hash_index" ON "bank_accounts" USING btree ("account_hash");--> statement-breakpoint
CREATE INDEX "cashouts_user_id_id_index" ON "cashouts" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "cashouts_user_id_created_at_index" ON "cashouts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "cashouts_state_id_index" ON "cashouts" USING btree ("state","id");--> statement-breakpoint
CREATE INDEX "cashouts_batch_id_id_index" ON "cashouts" USING btree ("batch_id","id");--> statement-breakpoint
CREATE INDEX "cashouts_account_hash_index" ON "cashouts" USING btree ("account_hash");--> statement-breakpoint
CREATE INDEX "payments_user_id_id_index" ON "payments" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "payments_state_method_id_index" ON "payments" USING btree ("state","method","id");--> statement-breakpoint
CREATE INDEX "payments_pending_by_user" ON "payments" USING btree ("user_id") WHERE "payments"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "payments_expires_at_index" ON "payments" USING btree ("expires_at") WHERE "payments"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "wallet_devices_user_id_id_index" ON "wallet_devices" USING btree ("user_id","id");