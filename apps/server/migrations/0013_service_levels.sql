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
CREATE INDEX "work_orders_counted_due" ON "work_orders" USING btree ("org_id","counted_due_at");