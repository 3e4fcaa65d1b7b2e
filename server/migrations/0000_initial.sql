CREATE TABLE "bot_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"chat_id" bigint NOT NULL,
	"active" boolean NOT NULL,
	"linked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "login_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"secret_digest" text NOT NULL,
	"telegram_id" bigint,
	"user_id" uuid,
	"declined" boolean DEFAULT false NOT NULL,
	"consumed" boolean DEFAULT false NOT NULL,
	"language" text NOT NULL,
	"time_zone" text NOT NULL,
	"date_order" text,
	"device" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "login_codes_code" CHECK (char_length("login_codes"."code") between 32 and 32)
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"digest" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "ai_requests_type" CHECK ("ai_requests"."type" in ('summary', 'steps', 'voice')),
	CONSTRAINT "ai_requests_status" CHECK ("ai_requests"."status" in ('ok', 'failed'))
);
--> statement-breakpoint
CREATE TABLE "bot_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"username" text,
	"last_turn_at" timestamp (3) with time zone,
	CONSTRAINT "bot_state_one_row" CHECK ("bot_state"."id")
);
--> statement-breakpoint
CREATE TABLE "chat_paces" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"set_at" timestamp (3) with time zone NOT NULL,
	"free_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seen_updates" (
	"id" bigint PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"claimed_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "calendar_feeds_key" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "digests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"time" time NOT NULL,
	"fire_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"attempt_at" timestamp (3) with time zone NOT NULL,
	"failures" smallint DEFAULT 0 NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "digests_state" CHECK ("digests"."state" in ('scheduled', 'sent', 'deferred', 'cancelled', 'failed')),
	CONSTRAINT "digests_kind" CHECK ("digests"."kind" in ('morningDigest', 'eveningDigest'))
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"time" time NOT NULL,
	"fire_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"attempt_at" timestamp (3) with time zone NOT NULL,
	"failures" smallint DEFAULT 0 NOT NULL,
	"task_id" uuid,
	"habit_id" uuid,
	"offset_min" integer,
	"nag" smallint,
	CONSTRAINT "reminders_state" CHECK ("reminders"."state" in ('scheduled', 'sent', 'deferred', 'cancelled', 'failed')),
	CONSTRAINT "reminders_subject" CHECK (("reminders"."task_id" is null) <> ("reminders"."habit_id" is null))
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"color" text NOT NULL,
	"icon" text,
	"view" text NOT NULL,
	"sort_index" bigint NOT NULL,
	"is_inbox" boolean NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "categories_id_user_id_pk" PRIMARY KEY("id","user_id"),
	CONSTRAINT "categories_name" CHECK (char_length("categories"."name") between 1 and 60),
	CONSTRAINT "categories_kind" CHECK ("categories"."kind" in ('tasks', 'checklist', 'ideas')),
	CONSTRAINT "categories_view" CHECK ("categories"."view" in ('list', 'board')),
	CONSTRAINT "categories_inbox_stays" CHECK (not "categories"."is_inbox" or "categories"."deleted_at" is null)
);
--> statement-breakpoint
CREATE TABLE "habit_checks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"habit_id" uuid NOT NULL,
	"date" date NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "habit_checks_id_user_id_pk" PRIMARY KEY("id","user_id")
);
--> statement-breakpoint
CREATE TABLE "habits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"weekdays" smallint NOT NULL,
	"reminder_time" time,
	"archived" boolean NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "habits_id_user_id_pk" PRIMARY KEY("id","user_id"),
	CONSTRAINT "habits_name" CHECK (char_length("habits"."name") between 1 and 60),
	CONSTRAINT "habits_weekdays" CHECK ("habits"."weekdays" between 1 and 127)
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"morning_digest" time,
	"evening_digest" time,
	"quiet_start" time NOT NULL,
	"quiet_end" time NOT NULL,
	"theme" text NOT NULL,
	"date_order" text,
	"chat_capture" boolean NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "settings_theme" CHECK ("settings"."theme" in ('system', 'dark', 'light')),
	CONSTRAINT "settings_date_order" CHECK ("settings"."date_order" in ('dmy', 'mdy'))
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "tags_id_user_id_pk" PRIMARY KEY("id","user_id"),
	CONSTRAINT "tags_name" CHECK (char_length("tags"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE TABLE "task_tags" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "task_tags_id_user_id_pk" PRIMARY KEY("id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"parent_id" uuid,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"status" text NOT NULL,
	"priority" smallint NOT NULL,
	"due_date" date,
	"due_time" time,
	"all_day" boolean NOT NULL,
	"repeat_rule" text,
	"reminder_offsets" integer[] NOT NULL,
	"ignore_quiet_hours" boolean NOT NULL,
	"nag_minutes" smallint,
	"reminder_failed_at" timestamp (3) with time zone,
	"sort_index" bigint NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"removal" text,
	"pristine" boolean NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "tasks_id_user_id_pk" PRIMARY KEY("id","user_id"),
	CONSTRAINT "tasks_title" CHECK ("tasks"."removal" is not distinct from 'erased' or char_length("tasks"."title") between 1 and 200),
	CONSTRAINT "tasks_notes" CHECK (char_length("tasks"."notes") between 0 and 5000),
	CONSTRAINT "tasks_status" CHECK ("tasks"."status" in ('todo', 'doing', 'done')),
	CONSTRAINT "tasks_priority" CHECK ("tasks"."priority" between 0 and 3),
	CONSTRAINT "tasks_completion" CHECK (("tasks"."status" = 'done') = ("tasks"."completed_at" is not null)),
	CONSTRAINT "tasks_all_day" CHECK ("tasks"."all_day" = ("tasks"."due_date" is not null and "tasks"."due_time" is null)),
	CONSTRAINT "tasks_need_date" CHECK ("tasks"."due_date" is not null or ("tasks"."due_time" is null and "tasks"."repeat_rule" is null)),
	CONSTRAINT "tasks_nag" CHECK ("tasks"."nag_minutes" in (15, 30, 60)),
	CONSTRAINT "tasks_removal" CHECK ("tasks"."removal" in ('trash', 'undo', 'parent', 'erased')),
	CONSTRAINT "tasks_not_own_parent" CHECK ("tasks"."parent_id" <> "tasks"."id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"telegram_id" bigint NOT NULL,
	"display_name" text NOT NULL,
	"language" text NOT NULL,
	"time_zone" text NOT NULL,
	"ai_enabled" boolean DEFAULT false NOT NULL,
	"cursor" bigint NOT NULL,
	"task_count" integer DEFAULT 0 NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merge_state" jsonb DEFAULT '{"stamps":{}}'::jsonb NOT NULL,
	CONSTRAINT "users_telegram_id" UNIQUE("telegram_id"),
	CONSTRAINT "users_language" CHECK ("users"."language" in ('en', 'uk', 'ru'))
);
--> statement-breakpoint
ALTER TABLE "bot_links" ADD CONSTRAINT "bot_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "login_codes" ADD CONSTRAINT "login_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_requests" ADD CONSTRAINT "ai_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_paces" ADD CONSTRAINT "chat_paces_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digests" ADD CONSTRAINT "digests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_task" FOREIGN KEY ("task_id","user_id") REFERENCES "public"."tasks"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_habit" FOREIGN KEY ("habit_id","user_id") REFERENCES "public"."habits"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_checks" ADD CONSTRAINT "habit_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_checks" ADD CONSTRAINT "habit_checks_habit" FOREIGN KEY ("habit_id","user_id") REFERENCES "public"."habits"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habits" ADD CONSTRAINT "habits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_tags" ADD CONSTRAINT "task_tags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_tags" ADD CONSTRAINT "task_tags_task" FOREIGN KEY ("task_id","user_id") REFERENCES "public"."tasks"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_tags" ADD CONSTRAINT "task_tags_tag" FOREIGN KEY ("tag_id","user_id") REFERENCES "public"."tags"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_category" FOREIGN KEY ("category_id","user_id") REFERENCES "public"."categories"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_parent" FOREIGN KEY ("parent_id","user_id") REFERENCES "public"."tasks"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_codes_by_account" ON "login_codes" USING btree ("telegram_id");--> statement-breakpoint
CREATE INDEX "login_codes_by_user" ON "login_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "login_codes_by_expiry" ON "login_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "session_tokens_by_session" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ai_requests_by_user" ON "ai_requests" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "chat_paces_by_end" ON "chat_paces" USING btree ("free_at");--> statement-breakpoint
CREATE UNIQUE INDEX "digests_by_day" ON "digests" USING btree ("user_id","kind","day");--> statement-breakpoint
CREATE INDEX "digests_waiting" ON "digests" USING btree ("attempt_at","fire_at") WHERE "digests"."state" in ('scheduled', 'deferred');--> statement-breakpoint
CREATE INDEX "reminders_by_user" ON "reminders" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reminders_by_task" ON "reminders" USING btree ("task_id","user_id","day","time","offset_min");--> statement-breakpoint
CREATE UNIQUE INDEX "reminders_by_habit" ON "reminders" USING btree ("habit_id","user_id","day","time","offset_min") WHERE "reminders"."habit_id" is not null;--> statement-breakpoint
CREATE INDEX "reminders_waiting" ON "reminders" USING btree ("attempt_at","fire_at") WHERE "reminders"."state" in ('scheduled', 'deferred');--> statement-breakpoint
CREATE INDEX "categories_by_version" ON "categories" USING btree ("user_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "categories_one_inbox" ON "categories" USING btree ("user_id") WHERE "categories"."is_inbox";--> statement-breakpoint
CREATE INDEX "habit_checks_by_version" ON "habit_checks" USING btree ("user_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "habit_checks_by_day" ON "habit_checks" USING btree ("habit_id","user_id","date");--> statement-breakpoint
CREATE INDEX "habits_by_version" ON "habits" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "tags_by_version" ON "tags" USING btree ("user_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_by_name" ON "tags" USING btree ("name","user_id");--> statement-breakpoint
CREATE INDEX "task_tags_by_version" ON "task_tags" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "task_tags_by_tag" ON "task_tags" USING btree ("tag_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "task_tags_by_task" ON "task_tags" USING btree ("task_id","user_id","tag_id");--> statement-breakpoint
CREATE INDEX "tasks_by_version" ON "tasks" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "tasks_by_category" ON "tasks" USING btree ("category_id","user_id");--> statement-breakpoint
CREATE INDEX "tasks_by_parent" ON "tasks" USING btree ("parent_id","user_id") WHERE "tasks"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_by_completion" ON "tasks" USING btree ("user_id","completed_at","due_date") WHERE "tasks"."deleted_at" is null and ("tasks"."completed_at" is not null or "tasks"."due_date" is not null);--> statement-breakpoint
CREATE INDEX "tasks_in_trash" ON "tasks" USING btree ("deleted_at") WHERE "tasks"."deleted_at" is not null and "tasks"."removal" is distinct from 'erased';--> statement-breakpoint
CREATE INDEX "tasks_with_id" ON "tasks" USING btree ("id");