-- The Sauna Elf: a play-anywhere story. README.md has the walkthrough.
--
-- Any prompt can be pushed aside by another, so the story moves on before a message is shown, never in
-- its callback, and every question can be asked again with a command.
require "Wherigo"

local Player = Wherigo.Player
local cartridge = Wherigo.ZCartridge()
cartridge.Name = "The Sauna Elf"
cartridge.EmptyYouSeeListText = "Only trees and evening light. Walk to one of the places on the map."

local function make(class, fields)
  local object = class(cartridge)
  for key, value in pairs(fields) do object[key] = value end
  return object
end

-- In the order of the manifest's media.
local media = {}
for _, name in ipairs {
  "lake", "elf", "grove", "seal", "stove", "pine", "night",
  "map", "bucket", "yarn", "twigs", "whisk", "berries", "kantele",
} do
  media[name] = make(Wherigo.ZMedia, { Name = name })
end

local function say(picture, text, button, after)
  Wherigo.MessageBox {
    Text = text,
    Media = picture,
    Buttons = { button or "OK" },
    Callback = after and function(pressed) if pressed then after() end end,
  }
end

---------------------------------------------------------------------------------------------- Places

local layout = {}

local function place(name, picture, description, distance, bearing, radius)
  local zone = make(Wherigo.Zone, {
    Name = name,
    Description = description,
    Media = picture,
    Icon = picture,
    Visible = picture ~= nil,
    Active = false,
    ShowObjects = "OnEnter",
    DistanceRange = Wherigo.Distance(-1, "meters"),
    ProximityRange = Wherigo.Distance(25, "meters"),
  })
  table.insert(layout, { zone = zone, distance = distance, bearing = bearing, radius = radius })
  return zone
end

local sauna = place("Lakeside sauna", media.lake, "A small red sauna. No smoke rises from its chimney.", 45, 0, 12)
local grove = place("Whispering grove", media.grove, "Three old trees stand here, arguing softly.", 90, 50, 12)
local jetty = place("Old jetty", media.seal, "Grey planks over still water. Something splashes.", 90, 310, 12)
local pine = place("Crooked pine", media.pine, "The oldest tree on the shore. Look among its roots.", 105, 0, 12)
local berryPatch = place("Berry patch", nil, "", 62, 34, 8)

local turn = 0

local function layOutPlaces()
  local origin = Player.ObjectLocation
  for _, spot in ipairs(layout) do
    local centre = Wherigo.TranslatePoint(origin, Wherigo.Distance(spot.distance, "meters"), spot.bearing + turn)
    local points = {}
    for corner = 1, 6 do
      points[corner] = Wherigo.TranslatePoint(centre, Wherigo.Distance(spot.radius, "meters"), corner * 60)
    end
    spot.zone.OriginalPoint = centre
    spot.zone.Points = points
  end
end

local function degreesAndMinutes(value, positive, negative, digits)
  local thousandths = math.floor(math.abs(value) * 60000 + 0.5)
  return string.format("%s %0" .. digits .. "d° %06.3f", value < 0 and negative or positive,
    math.floor(thousandths / 60000), thousandths % 60000 / 1000)
end

local function coordinatesOf(zone)
  local point = zone.OriginalPoint
  return degreesAndMinutes(point.latitude, "N", "S", 2) .. " " .. degreesAndMinutes(point.longitude, "E", "W", 3)
end

------------------------------------------------------------------------------------ Things and tasks

local function thing(class, name, picture, description, commands)
  return make(class, {
    Name = name, Description = description, Media = picture, Icon = picture, Visible = true, Commands = commands or {},
  })
end

local function command(text) return Wherigo.ZCommand { Text = text, Enabled = true, CmdWith = false } end

local elf = thing(Wherigo.ZCharacter, "Väinö the sauna elf", media.elf,
  "A saunatonttu, knee-high and three hundred years old. He smells of smoke and birch.", { Talk = command "Talk" })
local seal = thing(Wherigo.ZCharacter, "Norppa the seal", media.seal,
  "A ringed seal, round as a stone and in no hurry at all.", { Talk = command "Ask for water" })

local map = thing(Wherigo.ZItem, "Birch-bark map", media.map,
  "Has a place landed in a lake, on a road or in someone's yard? This map can move them all.",
  { Move = command "Move the places" })
local bucket = thing(Wherigo.ZItem, "Empty bucket", media.bucket, "A kiulu, the wooden bucket of every sauna.")
local yarn = thing(Wherigo.ZItem, "Red yarn", media.yarn, "Unravelled from the tip of Väinö's cap. Good for tying.")
local twigs = thing(Wherigo.ZItem, "Birch twigs", media.twigs, "Soft, leafy and loose. They need tying together.", {
  Tie = Wherigo.ZCommand {
    Text = "Tie together",
    Enabled = true,
    CmdWith = true,
    WorksWithAll = false,
    WorksWithList = { yarn },
    EmptyTargetListText = "You have nothing to tie them with.",
  },
})
local whisk = thing(Wherigo.ZItem, "Sauna whisk", media.whisk, "A vihta. It smells of the whole summer.")
local berries = thing(Wherigo.ZItem, "Blueberries", media.berries, "A handful of mustikka, still warm from the sun.")
local trees = thing(Wherigo.ZItem, "Three trees", media.grove, "A spruce, a birch and a pine.",
  { Choose = command "Choose a tree" })
local box = thing(Wherigo.ZItem, "Wooden box", media.pine, "A kätkö, a cache. Its lock has letters for a key.",
  { Open = command "Open" })

local function task(name, picture, description)
  return make(Wherigo.ZTask, {
    Name = name, Description = description, Icon = picture, Visible = true, Active = false, Complete = false,
  })
end

local findSauna = task("Find the sauna", media.lake, "Walk to the lakeside sauna on the map.")
local makeWhisk = task("Make a whisk", media.whisk,
  "Get twigs from the whispering grove. Then open them in your inventory and tie them with the yarn.")
local fetchWater = task("Fetch water", media.bucket, "Fill the bucket at the old jetty.")
local heatSauna = task("Heat the sauna", media.stove, "Bring the whisk and the water to Väinö, and wait for the heat.")
local findCache = task("Find Väinö's cache", media.pine, "It is under the crooked pine. The password is the steam.")

local stove = make(Wherigo.ZTimer, { Name = "Stove", Type = "Countdown", Duration = 20, Visible = false })
local stoveIsLit = false

local treeQuestion = make(Wherigo.ZInput, {
  InputType = "MultipleChoice",
  Media = media.grove,
  Text = "“Pick me!” say all three trees at once. Whose twigs make a soft sauna whisk?",
  Choices = { "Kuusi, the spruce", "Koivu, the birch", "Mänty, the pine" },
})
local sealQuestion = make(Wherigo.ZInput, {
  InputType = "TrueFalse",
  Media = media.seal,
  Text = "A seal lies across the jetty. “Water? First a question. My family lives in a lake, far from any sea. "
    .. "True or false?”",
})
local password = make(Wherigo.ZInput, {
  InputType = "Text",
  Media = media.pine,
  Text = "Among the roots is a wooden box with a letter lock. What is the Finnish word for sauna steam?",
})

local function asker(input) return function() Wherigo.GetInput(input) end end

----------------------------------------------------------------------------------------------- Story

function cartridge:OnStart()
  layOutPlaces()
  elf:MoveTo(sauna)
  trees:MoveTo(grove)
  seal:MoveTo(jetty)
  box:MoveTo(pine)
  map:MoveTo(Player)
  sauna.Active = true
  findSauna.Active = true
  say(media.lake, "It is Saturday evening, and every sauna on the lake is warm. Every sauna but one.<BR><BR>"
    .. "Walk over and see what is wrong.", "Let's go")
end

function map:OnMove()
  Wherigo.MessageBox {
    Text = "Lay the places out again around where you stand, a quarter turn to the right? You keep all you have done.",
    Media = media.map,
    Buttons = { "Move them", "Leave them" },
    Callback = function(pressed)
      if pressed ~= "Button1" then return end
      turn = (turn + 90) % 360
      layOutPlaces()
      Wherigo.ShowScreen(Wherigo.MAINSCREEN)
    end,
  }
end

local function meetElf()
  findSauna.Complete = true
  bucket:MoveTo(Player)
  yarn:MoveTo(Player)
  makeWhisk.Active = true
  fetchWater.Active = true
  grove.Active = true
  jetty.Active = true
  berryPatch.Active = true
  Wherigo.Dialog {
    {
      Media = media.elf,
      Text = "“Hyvää iltaa! Good evening! I am Väinö, the elf of this sauna. I lay down for a short nap in May, "
        .. "and now look at the time.”",
    },
    {
      Media = media.bucket,
      Text = "“I need a whisk from the grove and water from the jetty. Take my bucket, and this bit of yarn. "
        .. "I will stack the firewood.”",
    },
  }
end

local function lightStove()
  stoveIsLit = true
  whisk:MoveTo(nil)
  bucket:MoveTo(nil)
  sauna.Description = "A small red sauna. Smoke curls from its chimney."
  stove:Start()
  Wherigo.ShowStatusText("The stove is warming up…")
  say(media.stove, "“Kiitos! Thank you!” Väinö snaps his fingers, and the stove crackles to life.<BR><BR>"
    .. "“Now the hardest part. We wait. Twenty seconds should do, for an elf's stove.”", "Wait")
  cartridge:RequestSync()
end

--- Plays the scene that is due at the sauna, if there is one.
local function visitElf()
  if not findSauna.Complete then
    meetElf()
  elseif heatSauna.Active and not stoveIsLit then
    lightStove()
  else
    return false
  end
  return true
end

sauna.OnEnter = visitElf

function elf:OnTalk()
  if visitElf() then return end
  local advice
  if cartridge.Complete then
    advice = "“Come again next Saturday. I promise to be awake.”"
  elseif findCache.Active then
    advice = "“The crooked pine, at " .. coordinatesOf(pine) .. ". And the word is löyly.”"
  elseif stoveIsLit then
    advice = "“Patience. Listen to the stones tick.”"
  elseif Player:Contains(twigs) then
    advice = "“Fine twigs! Open them in your inventory and tie them with my yarn.”"
  elseif not makeWhisk.Complete then
    advice = "“Try the whispering grove. You want the tree with the white bark.”"
  else
    advice = "“Only the water now. Norppa on the jetty is friendlier than she looks.”"
  end
  say(media.elf, advice)
end

function berryPatch:OnEnter()
  self.Active = false
  berries:MoveTo(Player)
  say(media.berries, "Blueberries, right by the path! These were on no map. You pick a handful.")
end

--- Ticks off an errand, and returns a line on what is left to do.
local function finish(errand)
  errand.Complete = true
  if not makeWhisk.Complete then return "Now for the whisk." end
  if not fetchWater.Complete then return "Now for the water." end
  heatSauna.Active = true
  return "That is everything. Back to Väinö!"
end

grove.OnEnter = asker(treeQuestion)
trees.OnChoose = asker(treeQuestion)

function treeQuestion:OnGetInput(answer)
  if answer ~= self.Choices[2] then
    return say(media.grove, "Ai! Needles. Nobody wants those on their back. Look for leaves.", "Try again", asker(self))
  end
  grove.Active = false
  twigs:MoveTo(Player)
  say(media.twigs, "The birch bows and hands you an armful of twigs.<BR><BR>"
    .. "Open them in your inventory, and tie them together with the yarn.")
end

function twigs:OnTie()
  twigs:MoveTo(nil)
  yarn:MoveTo(nil)
  whisk:MoveTo(Player)
  local left = finish(makeWhisk)
  if sauna:Contains(Player) and visitElf() then return end
  say(media.whisk, "Three turns and a knot. You have made a vihta, a sauna whisk!<BR><BR>" .. left)
end

jetty.OnEnter = asker(sealQuestion)
seal.OnTalk = asker(sealQuestion)

function sealQuestion:OnGetInput(answer)
  if answer ~= true then
    return say(media.seal, "“Then what do you suppose I am doing here?”", "Try again", asker(self))
  end
  jetty.Active = false
  bucket.Name = "Bucket of water"
  bucket.Description = "A kiulu, full to the brim with lake."
  say(media.seal, "“True! We have lived in Lake Saimaa since the ice age.” One slap of a flipper fills your bucket, "
    .. "and both your shoes.<BR><BR>" .. finish(fetchWater))
end

function stove:OnTick()
  heatSauna.Complete = true
  findCache.Active = true
  pine.Active = true
  Wherigo.ShowStatusText("")
  Wherigo.PlayAudio(media.kantele)
  Wherigo.Dialog {
    {
      Media = media.stove,
      Text = "Väinö throws water on the stones, and a soft cloud rolls over you. "
        .. "“That steam is called löyly. Remember the word.”",
    },
    {
      Media = media.elf,
      Text = "“Your reward is in my cache, under the crooked pine at<BR>" .. coordinatesOf(pine) .. "”",
    },
  }
end

pine.OnEnter = asker(password)
box.OnOpen = asker(password)

function password:OnGetInput(answer)
  local word = string.gsub(answer or "", "[%s%p]", "")
  -- Not every keyboard has an ö.
  if not (Wherigo.NoCaseEquals(word, "löyly") or Wherigo.NoCaseEquals(word, "loyly")) then
    return say(media.pine, "The lock stays shut. Scratched under the lid, you can make out “löyly”.",
      "Try again", asker(self))
  end
  findCache.Complete = true
  pine.Active = false
  cartridge.Complete = true
  Wherigo.PlayAudio(media.kantele)
  local gift = ""
  if Player:Contains(berries) then
    berries:MoveTo(nil)
    gift = " You leave your blueberries in trade."
  end
  say(media.night, "Click! Inside are woollen socks, warm and dry, and a logbook. You are the first to sign it "
    .. "in three hundred years." .. gift .. "<BR><BR>Behind you, smoke rises from every sauna on the lake. "
    .. "Hyvää yötä, good night!", "The end")
end

return cartridge
