-- Scheduled jobs
CREATE TABLE "job_runs" (
	"job_name" text PRIMARY KEY NOT NULL,
	"scheduled_at" timestamp(3) with time zone NOT NULL
);--> statement-breakpoint

-- Former staff
ALTER TABLE "users" ADD COLUMN "is_password_from_link" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "inspector_role_ended_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "work_order_ids" uuid[];--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "is_score_withheld" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "users" SET "is_password_from_link" = true
WHERE "password_hash" IS NOT NULL AND ("org_id", "id") IN (
	SELECT "org_id", "user_id" FROM "email_deliveries"
	WHERE "kind" IN ('invitation', 'password_reset') AND "status" = 'sent'
);--> statement-breakpoint
UPDATE "users" SET "inspector_role_ended_at" = now()
WHERE "role" = 'assignee' AND ("org_id", "id") IN (SELECT "org_id", "inspector_id" FROM "inspections");--> statement-breakpoint

-- Thumbnails on demand
ALTER TABLE "photos" ALTER COLUMN "thumbnail" DROP NOT NULL;--> statement-breakpoint
-- A JPEG does not compress, and PostgreSQL's attempt takes longer than the rest of the insert.
ALTER TABLE "photos" ALTER COLUMN "image" SET STORAGE EXTERNAL, ALTER COLUMN "thumbnail" SET STORAGE EXTERNAL;--> statement-breakpoint

-- Outbox leases and link hashes
CREATE TABLE "email_link_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"delivery_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"purpose" text DEFAULT 'report' NOT NULL,
	"inspection_id" uuid
);--> statement-breakpoint
DROP INDEX "email_deliveries_link_token";--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "skip_reason" text;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "throttle_count" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "lease_id" uuid;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "lease_expires_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "error_code" text;--> statement-breakpoint
CREATE INDEX "email_deliveries_assignment" ON "email_deliveries" USING btree ("org_id","work_order_id") WHERE notification -> 'reasons' @> '["assigned"]';--> statement-breakpoint
CREATE INDEX "email_deliveries_sent" ON "email_deliveries" USING btree ("sent_at") WHERE sent_at is not null;--> statement-breakpoint
-- The hash equals that of `hashToken`, so the links that were already sent keep working.
INSERT INTO "email_link_tokens" ("token_hash", "org_id", "delivery_id", "created_at")
SELECT translate(encode(sha256(convert_to("link_token", 'UTF8')), 'base64'), '+/=', '-_'), "org_id", "id", "created_at"
FROM "email_deliveries" WHERE "link_token" IS NOT NULL;--> statement-breakpoint
UPDATE "email_deliveries" SET "error_code" = 'send_failed' WHERE "last_error" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "email_deliveries" DROP COLUMN "link_token";--> statement-breakpoint

-- Locales
ALTER TABLE "organisations" ADD COLUMN "locale" text DEFAULT 'en-GB' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "locale" text;--> statement-breakpoint

-- Site access
CREATE TABLE "site_revocations" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"revoked_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "site_revocations_org_id_user_id_site_id_pk" PRIMARY KEY("org_id","user_id","site_id")
);--> statement-breakpoint
DROP INDEX "inspections_submitted";--> statement-breakpoint
DROP INDEX "inspections_site";--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "username" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_all_sites" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "site_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "staff_role_ended_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "client_name" text;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "former_site_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "escalated_to_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "work_orders_site" ON "work_orders" USING btree ("org_id","site_id");--> statement-breakpoint
CREATE INDEX "work_orders_escalated_to" ON "work_orders" USING gin ("escalated_to_ids");--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_username_unique" UNIQUE("username");--> statement-breakpoint
UPDATE "users" SET "has_all_sites" = true WHERE "role" <> 'assignee';--> statement-breakpoint
-- Assignees had every site, and their phones may hold work for any of them.
INSERT INTO "site_revocations" ("org_id", "user_id", "site_id", "revoked_at")
SELECT "org_id", "users"."id", "sites"."id", now()
FROM "users" JOIN "sites" USING ("org_id")
WHERE "role" = 'assignee';--> statement-breakpoint
UPDATE "work_orders" SET "escalated_to_ids" = "user_ids"
FROM (
	SELECT "org_id", "work_order_id", array_agg(DISTINCT "user_id") AS "user_ids"
	FROM "email_deliveries"
	WHERE "kind" = 'escalation' AND "escalation" ->> 'reason' = 'level'
	GROUP BY 1, 2
) AS "escalated"
WHERE ("work_orders"."org_id", "work_orders"."id") = ("escalated"."org_id", "work_order_id");--> statement-breakpoint

-- Item types
ALTER TABLE "inspections" ADD COLUMN "failed_critical_item_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "is_partial" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "failure_reasons" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "areas" ADD COLUMN "group_name" text;--> statement-breakpoint
ALTER TABLE "areas" ADD COLUMN "type_name" text;--> statement-breakpoint
ALTER TABLE "templates" ADD COLUMN "area_types" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "inspections" SET "is_partial" = true
FROM "template_versions" AS "versions"
WHERE ("versions"."org_id", "versions"."template_id", "versions"."version")
	= ("inspections"."org_id", "inspections"."template_id", "inspections"."template_version")
	AND "answered_count" < jsonb_array_length("versions"."items");--> statement-breakpoint

-- The change feed by site
ALTER TABLE "changes" ADD COLUMN "site_id" uuid;--> statement-breakpoint
CREATE INDEX "changes_site" ON "changes" USING btree ("org_id","site_id","sequence");--> statement-breakpoint

-- Phone statuses
CREATE TABLE "phone_statuses" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sync_at" timestamp(3) with time zone NOT NULL,
	"app_version" text,
	"pending_count" integer,
	CONSTRAINT "phone_statuses_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);--> statement-breakpoint
ALTER TABLE "phone_statuses" ADD CONSTRAINT "phone_statuses_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint

-- Schedules
CREATE TABLE "schedules" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"template_id" uuid NOT NULL,
	"site_ids" uuid[] NOT NULL,
	"area_ids" uuid[] NOT NULL,
	"period_unit" text NOT NULL,
	"period_length" smallint NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"inspections_per_area" smallint NOT NULL,
	"sample_size" integer,
	"inspector_id" uuid,
	"pauses" jsonb NOT NULL,
	"archived" boolean NOT NULL,
	"created_on" date NOT NULL,
	"past_terms" jsonb NOT NULL,
	"memberships" jsonb NOT NULL,
	"excusals" jsonb NOT NULL,
	"reported_site_ids" uuid[] NOT NULL,
	"feed_site_ids" uuid[] NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"is_internal" boolean DEFAULT false NOT NULL,
	CONSTRAINT "schedules_org_id_id_pk" PRIMARY KEY("org_id","id")
);--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "receives_morning_email" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "morning_range" jsonb;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint

-- Work order numbers and proof
CREATE TABLE "work_order_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"value" integer NOT NULL
);--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "number" integer;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "linked_inspection_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "requester" jsonb;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "seen_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "completed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "proof_photo_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "work_orders" SET
	"number" = "numbered"."position",
	"seen_at" = (
		SELECT min(("write" ->> 'at')::timestamptz) FROM jsonb_array_elements("writes") AS "write"
		WHERE "write" ->> 'userId' = "assignee_id"::text AND "write" ->> 'at' > ALL (
			SELECT "assignment" ->> 'at' FROM jsonb_array_elements("writes") AS "assignment"
			WHERE "assignment" ->> 'assigneeId' <> "assignee_id"::text
		)
	),
	"completed_at" = CASE WHEN "status" IN ('completed', 'closed') THEN coalesce((
		SELECT max(("event" ->> 'at')::timestamptz) FROM jsonb_array_elements("events") AS "event"
		WHERE "event" ->> 'toStatus' = 'completed' AND NOT "event" @> '{"hasEffect": false}'
			AND "event" ->> 'at' <= ALL (
				SELECT "closure" ->> 'at' FROM jsonb_array_elements("events") AS "closure"
				WHERE "status" = 'closed' AND "closure" ->> 'toStatus' = 'closed' AND NOT "closure" ? 'hasEffect'
			)
	), "updated_at") END
FROM (
	SELECT "org_id", "id", row_number() OVER (PARTITION BY "org_id" ORDER BY "created_at", "id") AS "position"
	FROM "work_orders"
) AS "numbered"
WHERE ("work_orders"."org_id", "work_orders"."id") = ("numbered"."org_id", "numbered"."id");--> statement-breakpoint
ALTER TABLE "work_orders" ALTER COLUMN "number" SET NOT NULL;--> statement-breakpoint
INSERT INTO "work_order_counters" SELECT "org_id", max("number") FROM "work_orders" GROUP BY "org_id";--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_number" ON "work_orders" USING btree ("org_id","number");--> statement-breakpoint
CREATE INDEX "work_orders_due" ON "work_orders" USING btree ("org_id","due_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_linked" ON "work_orders" USING gin ("linked_inspection_ids");--> statement-breakpoint

-- Labels and requests
CREATE TABLE "rate_limit_hits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"limit_key" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "requests" (
	"org_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"status_token_hash" text NOT NULL,
	"client_id" uuid,
	"language" text NOT NULL,
	"site_id" uuid NOT NULL,
	"area_id" uuid,
	"description" text NOT NULL,
	CONSTRAINT "requests_org_id_work_order_id_pk" PRIMARY KEY("org_id","work_order_id"),
	CONSTRAINT "requests_status_token_hash_unique" UNIQUE("status_token_hash")
);--> statement-breakpoint
ALTER TABLE "areas" ADD COLUMN "label_token" text DEFAULT translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_') NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "default_assignee_id" uuid;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "accepts_requests" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "rate_limit_hits_limit_key" ON "rate_limit_hits" USING btree ("limit_key","expires_at");--> statement-breakpoint
CREATE INDEX "requests_client" ON "requests" USING btree ("org_id","client_id");--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_label_token_unique" UNIQUE("label_token");--> statement-breakpoint
CREATE INDEX "email_deliveries_requester" ON "email_deliveries" USING btree ("org_id","work_order_id") WHERE kind = 'request_fixed';--> statement-breakpoint

-- Service levels
ALTER TABLE "organisations" ADD COLUMN "default_escalation_rule_id" uuid;--> statement-breakpoint
ALTER TABLE "escalation_rules" ADD COLUMN "due_minutes_by_priority" jsonb DEFAULT '{"urgent":240,"high":1440,"normal":4320,"low":10080}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "escalation_rules" ADD COLUMN "working_hours" jsonb;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "counted_due_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "counted_assignee_id" uuid;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "counted_priority" text;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "was_reopened" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "work_orders" SET ("counted_due_at", "counted_assignee_id", "counted_priority", "was_reopened") = (
	WITH "write" AS (
		SELECT * FROM ROWS FROM (
			jsonb_to_recordset("writes") AS ("at" timestamptz, "dueAt" timestamptz, "assigneeId" uuid, "priority" text)
		) WITH ORDINALITY
	), "event" AS (
		SELECT * FROM ROWS FROM (
			jsonb_to_recordset("events") AS ("at" timestamptz, "fromStatus" text, "toStatus" text, "hasEffect" boolean)
		) WITH ORDINALITY
		WHERE "hasEffect" IS NOT false
	), "final_event" AS (
		SELECT * FROM "event" WHERE "toStatus" = "status" AND "status" IN ('closed', 'cancelled')
		ORDER BY "ordinality" LIMIT 1
	), "due_write" AS (
		SELECT *, lead("at") OVER (ORDER BY "ordinality") AS "moved_at" FROM "write" WHERE "dueAt" IS NOT NULL
	)
	SELECT
		CASE WHEN "status" = 'cancelled' AND (SELECT "at" FROM "final_event") <= "binding_due_at"
			THEN NULL ELSE "binding_due_at" END,
		coalesce((
			SELECT "assigneeId" FROM "write" WHERE "assigneeId" IS NOT NULL
			ORDER BY CASE WHEN "at" <= "decided_at" THEN -"ordinality" ELSE "ordinality" END LIMIT 1
		), "assignee_id"),
		coalesce((
			SELECT "write"."priority" FROM "write" WHERE "write"."priority" IS NOT NULL
			ORDER BY CASE WHEN "at" <= "decided_at" THEN -"ordinality" ELSE "ordinality" END LIMIT 1
		), "priority"),
		EXISTS (
			SELECT FROM "event" WHERE ("fromStatus", "toStatus") = ('completed', 'in_progress')
				AND ("hasEffect" OR "ordinality" < ALL (SELECT "ordinality" FROM "final_event"))
		)
	FROM coalesce(
		(SELECT "dueAt" FROM "due_write" WHERE "dueAt" < "moved_at" ORDER BY "ordinality" LIMIT 1), "due_at"
	) AS "binding_due_at", least("binding_due_at", "completed_at") AS "decided_at"
);--> statement-breakpoint
ALTER TABLE "work_orders" ALTER COLUMN "counted_assignee_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ALTER COLUMN "counted_priority" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "work_orders_counted_due" ON "work_orders" USING btree ("org_id","counted_due_at");--> statement-breakpoint

-- Voids, internal templates and recipients' choices
CREATE TABLE "recipient_choices" (
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"delivery_mode" text,
	"declines_monthly_report" boolean DEFAULT false NOT NULL,
	"locale" text,
	CONSTRAINT "recipient_choices_org_id_email_pk" PRIMARY KEY("org_id","email")
);--> statement-breakpoint
CREATE TABLE "recipient_email_runs" (
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "recipient_email_runs_org_id_kind_pk" PRIMARY KEY("org_id","kind")
);--> statement-breakpoint
CREATE TABLE "summary_entries" (
	"org_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"recipient_email" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"delivery_id" uuid,
	CONSTRAINT "summary_entries_pk" PRIMARY KEY("org_id","inspection_id","recipient_email")
);--> statement-breakpoint
ALTER TABLE "email_deliveries" drop column "queue_rank";--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "queue_rank" smallint GENERATED ALWAYS AS (case kind when 'monthly_review' then 5 when 'daily_summary' then 4 when 'void_notice' then 3 when 'score' then 3 when 'work_order' then 2 when 'escalation' then 1 else 0 end) STORED;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "summary" jsonb;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "review_range" jsonb;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "is_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "voided_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "voided_by_id" uuid;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "void_reason" text;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "recipient_settings" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "template_versions" ADD COLUMN "is_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "is_inspection_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "summary_entries_unqueued" ON "summary_entries" USING btree ("org_id","recipient_email") WHERE delivery_id is null;--> statement-breakpoint
CREATE INDEX "summary_entries_delivery" ON "summary_entries" USING btree ("delivery_id") WHERE delivery_id is not null;--> statement-breakpoint
CREATE INDEX "inspections_submitted" ON "inspections" USING btree ("org_id","submitted_at","id","site_id","area_id","template_id","score_tenths","passed","is_score_withheld","is_internal","voided_at");--> statement-breakpoint
CREATE INDEX "inspections_site" ON "inspections" USING btree ("org_id","site_id","submitted_at","id","area_id","template_id","score_tenths","passed","is_score_withheld","is_internal","voided_at");--> statement-breakpoint
-- Dropping "queue_rank" dropped its index.
CREATE INDEX "email_deliveries_queue" ON "email_deliveries" USING btree ("queue_rank","next_attempt_at") WHERE status = 'pending';--> statement-breakpoint

-- List filters
CREATE INDEX "inspections_area" ON "inspections" USING btree ("org_id","area_id","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_template" ON "inspections" USING btree ("org_id","template_id","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_inspector" ON "inspections" USING btree ("org_id","inspector_id","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_band" ON "inspections" USING btree ("org_id","passed","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_failing_items" ON "inspections" USING gin ("failing_item_ids") WITH (gin_pending_list_limit=256) WHERE "inspections"."failing_item_ids" <> '{}';--> statement-breakpoint

-- Logos
CREATE TABLE "organisation_logos" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"image" "bytea" NOT NULL
);--> statement-breakpoint
ALTER TABLE "organisation_logos" ADD CONSTRAINT "organisation_logos_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint

-- Planner statistics
-- Autovacuum leaves a new column without statistics until a tenth of its table has changed.
-- A new database is skipped, because statistics of empty tables select sequential scans.
DO $$ BEGIN
	IF EXISTS (SELECT FROM "inspections") THEN
		ANALYZE "changes", "email_deliveries", "inspections", "work_orders";
	END IF;
END $$;
