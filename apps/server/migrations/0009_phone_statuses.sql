CREATE TABLE "phone_statuses" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sync_at" timestamp(3) with time zone NOT NULL,
	"app_version" text,
	"pending_count" integer,
	CONSTRAINT "phone_statuses_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "phone_statuses" ADD CONSTRAINT "phone_statuses_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;