CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"password_hash" text,
	"deactivated_at" timestamp(3) with time zone,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "change_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"value" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"org_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "changes_org_id_entity_entity_id_pk" PRIMARY KEY("org_id","entity","entity_id")
);
--> statement-breakpoint
CREATE TABLE "email_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"queue_rank" smallint GENERATED ALWAYS AS (case kind when 'score' then 3 when 'work_order' then 2 when 'escalation' then 1 else 0 end) STORED,
	"recipient_email" text NOT NULL,
	"user_id" uuid,
	"inspection_id" uuid,
	"work_order_id" uuid,
	"notification" jsonb,
	"escalation" jsonb,
	"link_token" text,
	"subject" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"first_attempt_at" timestamp(3) with time zone,
	"next_attempt_at" timestamp(3) with time zone NOT NULL,
	"last_error" text,
	"sent_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"area_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"template_version" integer NOT NULL,
	"inspector_id" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"score_tenths" smallint NOT NULL,
	"passed" boolean NOT NULL,
	"answered_count" smallint NOT NULL,
	"failing_item_ids" uuid[] NOT NULL,
	"results" jsonb NOT NULL,
	CONSTRAINT "inspections_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "photo_attachments" (
	"org_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	CONSTRAINT "photo_attachments_org_id_photo_id_entity_entity_id_pk" PRIMARY KEY("org_id","photo_id","entity","entity_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"sha256" text NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	CONSTRAINT "photos_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text,
	"previous_refresh_token_hash" text,
	"rotation_salt" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"attempt_key" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"site_id" uuid NOT NULL,
	"code" text,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "areas_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "escalation_rules" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"levels" jsonb NOT NULL,
	CONSTRAINT "escalation_rules_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"recipient_emails" text[] NOT NULL,
	"escalation_rule_id" uuid,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sites_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "template_versions" (
	"org_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"pass_threshold" double precision NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "template_versions_org_id_template_id_version_pk" PRIMARY KEY("org_id","template_id","version")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"version" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "templates_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"area_id" uuid,
	"inspection_id" uuid,
	"item_id" uuid,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"priority" text NOT NULL,
	"assignee_id" uuid NOT NULL,
	"created_by_id" uuid NOT NULL,
	"status" text NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"escalation_level" smallint DEFAULT 0 NOT NULL,
	"completion_note" text,
	"photo_ids" uuid[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"events" jsonb NOT NULL,
	"writes" jsonb NOT NULL,
	CONSTRAINT "work_orders_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_counters" ADD CONSTRAINT "change_counters_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escalation_rules" ADD CONSTRAINT "escalation_rules_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_escalation_rule_fk" FOREIGN KEY ("org_id","escalation_rule_id") REFERENCES "public"."escalation_rules"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_versions" ADD CONSTRAINT "template_versions_template_fk" FOREIGN KEY ("org_id","template_id") REFERENCES "public"."templates"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_tokens_user" ON "password_tokens" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE INDEX "changes_sequence" ON "changes" USING btree ("org_id","sequence");--> statement-breakpoint
CREATE INDEX "email_deliveries_inspection" ON "email_deliveries" USING btree ("org_id","inspection_id");--> statement-breakpoint
CREATE INDEX "email_deliveries_link_token" ON "email_deliveries" USING btree ("link_token");--> statement-breakpoint
CREATE INDEX "email_deliveries_escalation" ON "email_deliveries" USING btree ("org_id","work_order_id") WHERE kind = 'escalation';--> statement-breakpoint
CREATE INDEX "email_deliveries_queue" ON "email_deliveries" USING btree ("queue_rank","next_attempt_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "email_deliveries_account" ON "email_deliveries" USING btree ("org_id","user_id","kind","created_at") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "email_deliveries_log" ON "email_deliveries" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "email_deliveries_failed" ON "email_deliveries" USING btree ("org_id","created_at","id") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "inspections_submitted" ON "inspections" USING btree ("org_id","submitted_at","id","site_id","area_id","template_id","score_tenths","passed");--> statement-breakpoint
CREATE INDEX "inspections_site" ON "inspections" USING btree ("org_id","site_id","submitted_at","id","area_id","template_id");--> statement-breakpoint
CREATE INDEX "access_tokens_session" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE INDEX "sessions_refresh_token" ON "sessions" USING btree ("refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sessions_previous_refresh_token" ON "sessions" USING btree ("previous_refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sign_in_failures_attempt_key" ON "sign_in_failures" USING btree ("attempt_key");--> statement-breakpoint
CREATE INDEX "areas_site" ON "areas" USING btree ("org_id","site_id");--> statement-breakpoint
CREATE INDEX "work_orders_created" ON "work_orders" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_inspection" ON "work_orders" USING btree ("org_id","inspection_id");--> statement-breakpoint
CREATE INDEX "work_orders_assignee" ON "work_orders" USING btree ("org_id","assignee_id");--> statement-breakpoint
CREATE INDEX "work_orders_creator" ON "work_orders" USING btree ("org_id","created_by_id");--> statement-breakpoint
CREATE INDEX "work_orders_active" ON "work_orders" USING btree ("due_at") WHERE status in ('open', 'in_progress');