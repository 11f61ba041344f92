CREATE TABLE "calendar" (
	"date" date PRIMARY KEY NOT NULL,
	"edition" text NOT NULL
);
